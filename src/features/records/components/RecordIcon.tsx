import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFileSignature } from '@fortawesome/free-solid-svg-icons/faFileSignature';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faNotesMedical } from '@fortawesome/free-solid-svg-icons/faNotesMedical';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSyringe } from '@fortawesome/free-solid-svg-icons/faSyringe';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUmbrella } from '@fortawesome/free-solid-svg-icons/faUmbrella';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faVial } from '@fortawesome/free-solid-svg-icons/faVial';
import type { ReactElement } from 'react';
import { getKnownCategory, type Category } from '../../../../domain/records/categories';
import type { RecordRow } from '../../../../domain/records/rows';
import { IconTile, type IconDefinition } from '../../../components';

const CATEGORY_ICONS: Record<Category, IconDefinition> = {
  warranty: faShieldHalved,
  manual: faBookOpen,
  insurance: faUmbrella,
  licence: faIdCard,
  renewal: faArrowsRotate,
  allergy: faTriangleExclamation,
  condition: faHeartPulse,
  carePlan: faNotesMedical,
  testResult: faVial,
  immunisation: faSyringe,
  medication: faPills,
  emergencyContact: faAddressBook,
  wishes: faHeart,
  documents: faFileSignature,
  people: faUserGroup,
  pets: faPaw,
  other: faFileLines,
};

export function RecordIcon({
  record,
}: {
  record: Pick<RecordRow, 'area' | 'category'>;
}): ReactElement {
  return (
    <IconTile
      icon={CATEGORY_ICONS[getKnownCategory(record)]}
      tone={record.area === 'records' ? 'primary' : 'private'}
    />
  );
}
