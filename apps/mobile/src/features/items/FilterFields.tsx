import { type TableFilters, tableFiltersSchema } from '@puzzle-swap/domain/items';
import { useTranslation } from 'react-i18next';
import { Chip, MultipleChoice } from '@/ui/Choices';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { readWholeNumber } from '@/ui/number-input';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { categoryOptions, conditionOptions, gameLanguageOptions } from './labels';
import { ProductFields } from './ProductFields';

const HANDOVERS = ['post', 'meet'] as const;

function valuesOf(filters: TableFilters) {
  return {
    scope: filters.scope,
    q: filters.q ?? '',
    category: filters.category ?? [],
    condition: filters.condition ?? [],
    minPieces: String(filters.minPieces ?? ''),
    maxPieces: String(filters.maxPieces ?? ''),
    brand: filters.brand ?? '',
    setNumber: filters.setNumber ?? '',
    barcode: filters.barcode ?? '',
    gameLanguage: filters.gameLanguage ?? [],
    smokeFree: filters.smokeFree ?? false,
    petFree: filters.petFree ?? false,
    delivery: filters.delivery,
  };
}

/** Leaves out what asks for nothing, so that equal filters look equal. */
function compact(filters: TableFilters): TableFilters {
  const isSet = (value: unknown) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => isSet(value)));
}

export function countFilters({ scope, q: _, minPieces, maxPieces, ...others }: TableFilters) {
  const pieces = minPieces ?? maxPieces;
  return (
    Object.keys(compact({ ...others, minPieces: pieces })).length + Number(scope === 'country')
  );
}

/** It also holds `scope` and `q`, for a caller that shows controls for them. */
export function useFilterForm(
  filters: TableFilters,
  onSubmit: (filters: TableFilters) => Promise<unknown>,
) {
  return useSchemaForm({
    defaultValues: valuesOf(filters),
    schema: tableFiltersSchema,
    toInput: (values) => ({
      ...values,
      minPieces: readWholeNumber(values.minPieces),
      maxPieces: readWholeNumber(values.maxPieces),
    }),
    onSubmit: (parsed) => onSubmit(compact(parsed)),
  });
}

export function FilterFields({ form }: { form: ReturnType<typeof useFilterForm> }) {
  const { t } = useTranslation();
  const { category, gameLanguage, delivery } = form.values;
  const mayBeAGame = category.length === 0 || category.includes('board_game');
  return (
    <>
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
      <Field label={t('items.owner')}>
        <Row wrap role="group" aria-label={t('items.owner')}>
          {(['smokeFree', 'petFree'] as const).map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`imports.details.${name}`)}
              checked={form.values[name]}
              onPress={() => form.set(name, !form.values[name])}
            />
          ))}
          {HANDOVERS.map((way) => (
            <Chip
              key={way}
              role="checkbox"
              label={t(`items.handovers.${way}`)}
              checked={delivery === way}
              onPress={() => form.set('delivery', delivery === way ? undefined : way)}
            />
          ))}
        </Row>
      </Field>
      <ProductFields form={form} />
      {(mayBeAGame || gameLanguage.length > 0) && (
        <MultipleChoice
          {...form.control('gameLanguage')}
          label={t('imports.details.gameLanguage')}
          options={gameLanguageOptions(t)}
        />
      )}
    </>
  );
}
