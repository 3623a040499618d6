import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button, CardList, EmptyState, ErrorBanner, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';
import type { UnsavedEdit } from '../describeUnsavedEdit';

interface UnsavedEditsViewProps {
  edits: UnsavedEdit[];
  onRetry: (id: string) => void;
  onDiscard: (id: string) => void;
}

export function UnsavedEditsView({
  edits,
  onRetry,
  onDiscard,
}: UnsavedEditsViewProps): ReactElement {
  const { t } = useTranslation(['unsavedEdits', 'common']);

  function renderEdit(edit: UnsavedEdit): ReactElement {
    return (
      <View style={styles.edit}>
        <View>
          <Text variant="heading">{edit.action}</Text>
          <Text variant="supporting">{edit.editedAt}</Text>
        </View>
        {edit.contentLines.length > 0 && <Text selectable>{edit.contentLines.join('\n')}</Text>}
        {edit.photoUri !== undefined && (
          <Image source={{ uri: edit.photoUri }} resizeMode="contain" style={styles.photo} />
        )}
        <ErrorBanner message={edit.reason} />
        <View style={styles.buttons}>
          <Button
            variant="dangerSecondary"
            label={t('discard')}
            onPress={() => onDiscard(edit.id)}
            style={styles.button}
          />
          <Button
            label={t('common:actions.retry')}
            onPress={() => onRetry(edit.id)}
            style={styles.button}
          />
        </View>
      </View>
    );
  }

  return (
    <Screen title={t('title')}>
      <CardList
        sections={edits.map(edit => ({ key: edit.id, items: [edit] }))}
        getItemKey={edit => edit.id}
        renderItem={renderEdit}
        header={edits.length > 0 && <Text color="secondaryText">{t('description')}</Text>}
        emptyState={<EmptyState icon={faCircleCheck} tone="success" message={t('empty')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edit: { padding: spacing.l, gap: spacing.m },
  photo: { height: 280 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  button: { flexGrow: 1 },
});
