import { DELIVERIES } from '@puzzle-swap/domain/items';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { conditionOptions, gameLanguageOptions } from '@/features/items/labels';
import { ProductFields } from '@/features/items/ProductFields';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';
import type { ItemFormState } from './use-item-form';

interface Props {
  form: ItemFormState;
}

export function FormProblem({ form }: Props) {
  const { t } = useTranslation();
  // Saving only queues, so the one way in which it can fail is the device's storage.
  const failure = form.failure && t('outbox.deviceFull');
  return <ErrorText>{form.hasFieldErrors ? t('common.errors.invalid_input') : failure}</ErrorText>;
}

export function PieceCountField({ form }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...form.text('pieceCount')}
      label={t('editor.pieceCount')}
      hint={form.values.category === 'board_game' ? t('editor.optional') : undefined}
      inputMode="numeric"
    />
  );
}

export function ConditionFields({ form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SingleChoice
        {...form.control('condition')}
        label={t('items.condition')}
        options={conditionOptions(t)}
      />
      {form.values.condition === 'missing_pieces' && (
        <TextField {...form.text('missingNote')} label={t('editor.missingNote')} />
      )}
    </>
  );
}

export function StatusField({ form }: Props) {
  const { t } = useTranslation();
  return (
    <Toggle
      label={t('editor.swappable')}
      hint={t('editor.swappableHint')}
      value={form.values.status === 'swappable'}
      onChange={(on) => form.set('status', on ? 'swappable' : 'kept')}
    />
  );
}

const DETAILS = [
  'brand',
  'setNumber',
  'barcode',
  'gameLanguage',
  'smokeFree',
  'petFree',
  'delivery',
] as const;

/** Folded away until asked for, or until one of them holds something. */
export function DetailFields({ form }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && DETAILS.some((name) => form.values[name])) setOpen(true);

  /** Choosing the chosen one again leaves the detail unsaid. */
  const optional = <Name extends 'gameLanguage' | 'delivery'>(name: Name) => {
    const { value, onChange } = form.control(name);
    const choose = (next: typeof value) => onChange((next === value ? null : next) as typeof value);
    return { value, onChange: choose };
  };

  if (!isOpen) {
    return (
      <Button
        kind="soft"
        icon={ChevronDown}
        label={t('editor.moreDetails')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <Column gap="none">
        <Text variant="heading">{t('editor.details')}</Text>
        <Text variant="small" tone="muted">
          {t('editor.detailsHint')}
        </Text>
      </Column>
      <ProductFields form={form} />
      {form.values.category === 'board_game' && (
        <SingleChoice
          {...optional('gameLanguage')}
          label={t('imports.details.gameLanguage')}
          options={gameLanguageOptions(t)}
        />
      )}
      <SingleChoice
        {...optional('delivery')}
        label={t('imports.details.delivery')}
        options={DELIVERIES.map((value) => ({
          value,
          label: t(`imports.details.deliveries.${value}`),
        }))}
      />
      <Column gap="none">
        <Toggle {...form.control('smokeFree')} label={t('imports.details.smokeFree')} />
        <Toggle {...form.control('petFree')} label={t('imports.details.petFree')} />
      </Column>
    </>
  );
}
