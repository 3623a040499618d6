import type { ReactElement } from 'react';
import { useServices } from '../../../services/ServicesContext';
import licences from '../licences.json';
import { AboutView } from './AboutScreen.view';

export function AboutScreen(): ReactElement {
  return <AboutView version={useServices().deviceInfo.appVersion} licences={licences} />;
}
