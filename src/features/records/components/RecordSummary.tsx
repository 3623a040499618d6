import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRecordKind } from '../../../../domain/records/categories';
import type { RecordRow } from '../../../../domain/records/rows';
import { Card, Text } from '../../../components';
import { joinDetails } from '../../../i18n/format';
import { spacing } from '../../../theme';
import { describeCategory, describeOwnership, listRecordFields } from '../describeRecord';
import type { RecordViewer } from '../viewer';
import { RecordIcon } from './RecordIcon';

export function RecordSummary({
  record,
  viewer,
}: {
  record: RecordRow;
  viewer: RecordViewer;
}): ReactElement {
  const { t } = useTranslation('records');
  const subtitle = joinDetails(describeCategory(record), describeOwnership(record, viewer));
  const fields = listRecordFields(record);
  return (
    <Card>
      <View style={styles.heading}>
        <RecordIcon record={record} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {record.title}
          </Text>
          {subtitle !== '' && <Text variant="supporting">{subtitle}</Text>}
        </View>
      </View>
      {fields.map(({ label, value }) => (
        <View key={label}>
          <Text variant="supporting">{label}</Text>
          <Text selectable variant="label">
            {value}
          </Text>
        </View>
      ))}
      {record.body !== '' && (
        <View>
          {fields.length > 0 && (
            <Text variant="supporting">{t(`kinds.${getRecordKind(record)}.bodyLabel`)}</Text>
          )}
          <Text selectable>{record.body}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  titles: { flex: 1 },
});
