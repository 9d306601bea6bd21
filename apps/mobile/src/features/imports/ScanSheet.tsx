import { DETAIL_LIMITS, type ItemInput, itemsApi, type LookUp } from '@puzzle-swap/domain/items';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { kindOf } from '@/features/items/labels';
import { useApiQuery } from '@/platform/queries';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Unloaded } from '@/ui/States';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { BarcodeCamera } from './BarcodeCamera';

/** Only what is known, so that nothing which the member has typed is blanked. */
function knownFields({ barcode, setNumber, product }: LookUp): Partial<ItemInput> {
  const fields = Object.entries({ barcode, setNumber, ...product });
  return Object.fromEntries(fields.filter(([, value]) => value !== null));
}

function Result({ found }: { found: LookUp }) {
  const { t } = useTranslation();
  const { product, inBox, barcode, setNumber } = found;
  // Thirteen digits that fail their check are a slip of the finger, not a set number.
  const mistyped = !barcode && /^[\d\s]{12,}$/.test(setNumber ?? '');
  return (
    <Column role="status">
      {inBox[0] && (
        <Tag kind="attention" label={t('imports.scan.inBox', { title: inBox[0].title })} />
      )}
      {product ? (
        <Card>
          <Column gap="none">
            <Text variant="strong">{product.title}</Text>
            <Text variant="small" tone="muted">
              {[product.brand, ...kindOf(t, product)].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Card>
      ) : (
        <Text tone="muted">
          {t(mistyped ? 'imports.errors.invalid_barcode' : 'imports.scan.unknown')}
        </Text>
      )}
    </Column>
  );
}

interface ScanSheetProps {
  onFound(fields: Partial<ItemInput>): void;
  onClose(): void;
}

export function ScanSheet({ onFound, onClose }: ScanSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [code, setCode] = useState('');
  const isCurrent = code !== '' && code === typed.trim();
  const lookUp = useApiQuery(itemsApi.lookUp, { query: { code } }, { enabled: isCurrent });
  const found = isCurrent ? lookUp.data : undefined;

  function search(text: string): void {
    setTyped(text);
    setCode(text.trim());
  }

  const footer = found && (
    <Button
      label={t(found.product ? 'imports.scan.use' : 'imports.scan.keep')}
      onPress={() => {
        onFound(knownFields(found));
        onClose();
      }}
    />
  );
  return (
    <Sheet title={t('imports.scan.title')} onClose={onClose} footer={footer}>
      <BarcodeCamera onRead={search} />
      <TextField
        label={t('imports.scan.code')}
        value={typed}
        maxLength={DETAIL_LIMITS.setNumber.max}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setTyped}
        onSubmitEditing={() => search(typed)}
        trailing={
          <IconButton
            icon={Search}
            label={t('imports.scan.lookUp')}
            onPress={() => search(typed)}
          />
        }
      />
      {found ? <Result found={found} /> : isCurrent && <Unloaded query={lookUp} />}
    </Sheet>
  );
}
