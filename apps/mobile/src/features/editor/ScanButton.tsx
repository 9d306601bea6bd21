import type { ItemInput } from '@puzzle-swap/domain/items';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanSheet } from '@/features/imports/ScanSheet';
import { IconButton } from '@/ui/Button';
import { type Draft, valuesOf } from './draft';
import type { ItemFormState } from './use-item-form';

export function ScanButton({ form }: { form: ItemFormState }) {
  const { t } = useTranslation();
  const [scanning, setScanning] = useState(false);

  function fill({ photos: _, ...found }: Partial<ItemInput>): void {
    for (const [name, value] of Object.entries(valuesOf(found))) {
      form.set(name as keyof Draft, value);
    }
  }

  return (
    <>
      <IconButton
        icon={ScanBarcode}
        tone="brand"
        label={t('editor.scan')}
        onPress={() => setScanning(true)}
      />
      {scanning && <ScanSheet onFound={fill} onClose={() => setScanning(false)} />}
    </>
  );
}
