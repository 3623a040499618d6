import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge, Banner, Button, Card, Text } from '../../../components';
import type { LocationFix } from '../../../services/geolocation';
import { spacing, useTheme } from '../../../theme';
import { countAgeMinutes, describeAccuracy, describeAge, formatDegrees } from '../describeLocation';
import type { LocationState } from '../trackLocation';

export interface LocationCardProps {
  location: LocationState;
  now: Date;
  onCopy: (fix: LocationFix) => void;
  onOpenSettings: () => void;
}

function Coordinate({ label, degrees }: { label: string; degrees: number }): ReactElement {
  return (
    <View accessible style={styles.coordinate}>
      <Text variant="supporting">{label}</Text>
      {/* Screen readers skip a hyphen, but say a minus sign. */}
      <Text variant="title">{formatDegrees(degrees).replace('-', '−')}</Text>
    </View>
  );
}

function SearchProgress({ message }: { message: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.progress}>
      <ActivityIndicator aria-hidden color={useTheme().colors.primary} />
      <Text variant="supporting">{message}</Text>
    </View>
  );
}

export function LocationCard({
  location,
  now,
  onCopy,
  onOpenSettings,
}: LocationCardProps): ReactElement {
  const { t } = useTranslation('safety');
  const { status } = location;
  const fix = 'fix' in location ? location.fix : null;
  return (
    <Card>
      <View style={styles.line}>
        <Text role="heading" variant="heading">
          {t(status === 'lastKnown' ? 'location.lastKnownTitle' : 'location.title')}
        </Text>
        {fix && (
          <Badge
            label={describeAge(fix, now)}
            tone={countAgeMinutes(fix, now) === 0 ? 'success' : 'warning'}
          />
        )}
      </View>
      {fix && (
        <>
          <View style={styles.line}>
            <Coordinate label={t('location.latitude')} degrees={fix.latitude} />
            <Coordinate label={t('location.longitude')} degrees={fix.longitude} />
          </View>
          <Text variant="supporting">{describeAccuracy(fix)}</Text>
          <Button
            variant="secondary"
            icon={faCopy}
            label={t('location.copy')}
            onPress={() => onCopy(fix)}
          />
        </>
      )}
      {status === 'searching' && <SearchProgress message={t('location.searching')} />}
      {status === 'notFound' && <Text>{t('location.notFound')}</Text>}
      {(status === 'notFound' || status === 'lastKnown') && (
        <SearchProgress message={t('location.stillSearching')} />
      )}
      {status === 'off' && (
        <>
          <Banner tone="warning" icon={faLocationCrosshairs} message={t('location.off')} />
          <Button
            variant="secondary"
            icon={faGear}
            label={t('location.openSettings')}
            onPress={onOpenSettings}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.s,
    columnGap: spacing.l,
  },
  coordinate: { flexGrow: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
});
