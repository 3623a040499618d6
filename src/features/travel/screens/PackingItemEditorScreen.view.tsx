import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Person } from '../../../../domain/crew/rows';
import {
  MAX_QUANTITY,
  packingItemFields,
  SETUP_TYPES,
  type PackingItem,
} from '../../../../domain/travel/rows';
import { toggleSetupType } from '../../../../domain/travel/setups';
import {
  Chip,
  ChipGroup,
  ChipScroller,
  FormTextField,
  RowGroup,
  Section,
  SelectRow,
  SwitchRow,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { ItemFormScreen } from '../components/ItemFormScreen';
import { createWholeNumberTextSchema } from '../wholeNumberText';

const EVERYONE_VALUE = 'everyone';

const formSchema = z
  .object({
    ...packingItemFields,
    quantity: createWholeNumberTextSchema(MAX_QUANTITY),
    shouldKeep: z.boolean(),
  })
  .omit({ packed: true });
export type PackingItemValues = z.output<typeof formSchema>;

interface PackingItemEditorViewProps {
  item: PackingItem;
  /** True for a trip's item that the permanent list lacks. */
  canKeep: boolean;
  categories: string[];
  crew: Person[];
  onSubmit: (values: PackingItemValues) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function PackingItemEditorView({
  item,
  canKeep,
  categories,
  crew,
  onSubmit,
  onDelete,
}: PackingItemEditorViewProps): ReactElement {
  const { t } = useTranslation(['travel', 'common']);
  const form = useValidatedForm(formSchema, {
    ...item,
    quantity: String(item.quantity),
    shouldKeep: false,
  });
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const personId = useController({ control, name: 'personId' }).field;
  const setupTypes = useController({ control, name: 'setupTypes' }).field;
  const isPurchaseRequired = useController({ control, name: 'isPurchaseRequired' }).field;
  const shouldKeep = useController({ control, name: 'shouldKeep' }).field;
  const personOptions = [
    { value: EVERYONE_VALUE, label: t('common:everyone'), icon: faUsers },
    ...crew.map(person => ({ value: person.id, label: person.displayName, person })),
  ];

  return (
    <ItemFormScreen
      submission={submission}
      deleteMessage={t(
        item.permanent ? 'itemEditor.deleteTemplateMessage' : 'itemEditor.deleteCopyMessage',
      )}
      onDelete={onDelete}
    >
      <FormTextField control={control} name="text" label={t('itemEditor.text')} />
      <FormTextField
        control={control}
        name="quantity"
        label={t('itemEditor.quantity')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <RowGroup>
        {!item.packed && (
          <SwitchRow
            icon={faBasketShopping}
            label={t('itemEditor.needToBuy')}
            description={t('itemEditor.needToBuyDescription')}
            value={isPurchaseRequired.value}
            onChange={isPurchaseRequired.onChange}
          />
        )}
        {canKeep && (
          <SwitchRow
            icon={faThumbtack}
            label={t('packing.keep')}
            value={shouldKeep.value}
            onChange={shouldKeep.onChange}
          />
        )}
        <SelectRow
          icon={faUser}
          label={t('itemEditor.person')}
          options={personOptions}
          value={personId.value ?? EVERYONE_VALUE}
          onChange={value => personId.onChange(value === EVERYONE_VALUE ? null : value)}
        />
      </RowGroup>
      <FormTextField control={control} name="category" label={t('category')} selectTextOnFocus />
      <ChipScroller label={t('itemEditor.categories')}>
        {categories.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={name === category.value}
            onPress={() => category.onChange(name)}
          />
        ))}
      </ChipScroller>
      {item.permanent && (
        <Section title={t('itemEditor.setups')}>
          <ChipGroup label={t('itemEditor.setups')}>
            <Chip
              role="checkbox"
              label={t('itemEditor.everyTrip')}
              isSelected={setupTypes.value.length === 0}
              onPress={() => setupTypes.onChange([])}
            />
            {SETUP_TYPES.map(setupType => (
              <Chip
                key={setupType}
                role="checkbox"
                label={t(`setups.${setupType}`)}
                isSelected={setupTypes.value.includes(setupType)}
                onPress={() => setupTypes.onChange(toggleSetupType(setupTypes.value, setupType))}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </ItemFormScreen>
  );
}
