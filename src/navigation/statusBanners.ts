import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { BannerProps } from '../components';
import { i18n } from '../i18n';
import { describeErrorCode } from '../i18n/errorMessages';

export interface AppStatus {
  isOffline?: boolean;
  syncErrorCode?: string | null;
  failedEditCount?: number;
  /** True until the person reads the notice of their removal. */
  wasRemoved?: boolean;
  isReadOnly?: boolean;
  isOwner?: boolean;
  /** Set during the grace period. */
  graceEndText?: string | null;
}

export function listStatusBanners(
  status: AppStatus,
  onOpen: (routeName: 'Inbox' | 'UnsavedEdits' | 'Paywall') => void,
): BannerProps[] {
  const banners: BannerProps[] = [];
  if (status.wasRemoved) {
    const message = i18n.t('reminders:notices.removedFromHousehold.title');
    banners.push({ tone: 'warning', icon: faHouse, message, onPress: () => onOpen('Inbox') });
  }
  if (status.isOffline) {
    banners.push({ tone: 'warning', icon: faCloudArrowUp, message: i18n.t('banners.offline') });
  }
  if (status.syncErrorCode) {
    banners.push({
      tone: 'danger',
      icon: faCircleExclamation,
      message: describeErrorCode(status.syncErrorCode),
    });
  }
  if (status.failedEditCount) {
    const message = i18n.t('banners.notSaved', { count: status.failedEditCount });
    banners.push({
      tone: 'danger',
      icon: faCircleExclamation,
      message,
      onPress: () => onOpen('UnsavedEdits'),
    });
  }
  if (status.graceEndText) {
    const message = i18n.t('banners.grace', { date: status.graceEndText });
    banners.push({
      tone: 'warning',
      icon: faHourglassHalf,
      message,
      onPress: () => onOpen('Paywall'),
    });
  }
  if (status.isReadOnly) {
    const message = i18n.t(status.isOwner ? 'banners.readOnlyOwner' : 'banners.readOnlyMember');
    banners.push({ tone: 'warning', icon: faLock, message, onPress: () => onOpen('Paywall') });
  }
  return banners;
}
