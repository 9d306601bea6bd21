import { type TableFilters, tableFiltersSchema } from '@puzzle-swap/domain/items';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { MultipleChoice } from '@/ui/Choices';
import { Column, Row } from '@/ui/Layout';
import { readWholeNumber } from '@/ui/number-input';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { categoryOptions, conditionOptions } from './labels';

interface FilterSheetProps {
  filters: TableFilters;
  onApply(filters: TableFilters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { scope, category = [], condition = [], minPieces = '', maxPieces = '' } = filters;

  async function apply(next: TableFilters): Promise<void> {
    onApply({ ...next, scope });
    onClose();
  }
  const form = useSchemaForm({
    defaultValues: {
      category,
      condition,
      minPieces: String(minPieces),
      maxPieces: String(maxPieces),
    },
    schema: tableFiltersSchema,
    toInput: (values) => ({
      ...values,
      minPieces: readWholeNumber(values.minPieces),
      maxPieces: readWholeNumber(values.maxPieces),
    }),
    onSubmit: apply,
  });
  const footer = (
    <>
      <Button label={t('items.apply')} onPress={form.submit} />
      <Button kind="plain" label={t('items.clear')} onPress={() => apply({})} />
    </>
  );
  return (
    <Sheet title={t('items.filters')} onClose={onClose} footer={footer}>
      <MultipleChoice
        {...form.control('category')}
        label={t('items.category')}
        options={categoryOptions(t)}
      />
      <MultipleChoice
        {...form.control('condition')}
        label={t('items.condition')}
        options={conditionOptions(t)}
      />
      <Row gap="md" align="flex-start">
        {(['minPieces', 'maxPieces'] as const).map((name) => (
          <Column fill key={name}>
            <TextField {...form.text(name)} label={t(`items.${name}`)} inputMode="numeric" />
          </Column>
        ))}
      </Row>
    </Sheet>
  );
}
