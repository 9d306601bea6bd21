import { SCOPES, type TableFilters } from '@puzzle-swap/domain/items';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/theme';
import { FilterFields, useFilterForm } from './FilterFields';

interface FilterSheetProps {
  filters: TableFilters;
  onApply(filters: TableFilters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();

  async function apply(next: TableFilters): Promise<void> {
    onApply(next);
    onClose();
  }
  const form = useFilterForm(filters, apply);
  const cleared = { scope: filters.scope === 'near' ? 'near' : 'world' } as const;
  const footer = (
    <>
      <ErrorText>{form.hasFieldErrors ? t('common.errors.invalid_input') : undefined}</ErrorText>
      <Row wrap style={styles.buttons}>
        <Button kind="soft" label={t('items.clear')} grow onPress={() => apply(cleared)} />
        <Button label={t('items.apply')} grow onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Sheet title={t('items.filters')} onClose={onClose} footer={footer}>
      <SingleChoice
        {...form.control('scope')}
        label={t('items.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`items.scopes.${value}`) }))}
      />
      <FilterFields form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: space.sm },
});
