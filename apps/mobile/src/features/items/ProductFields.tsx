import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/ui/Layout';
import { TextField } from '@/ui/TextField';

interface ProductFieldsProps {
  form: {
    text(name: 'brand' | 'setNumber' | 'barcode'): Partial<ComponentProps<typeof TextField>>;
  };
}

/** What is printed on the box, to describe an item or to look for one. */
export function ProductFields({ form }: ProductFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField {...form.text('brand')} label={t('imports.details.brand')} />
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            {...form.text('setNumber')}
            label={t('imports.details.setNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        <Column fill>
          <TextField
            {...form.text('barcode')}
            label={t('imports.details.barcode')}
            inputMode="numeric"
          />
        </Column>
      </Row>
    </>
  );
}
