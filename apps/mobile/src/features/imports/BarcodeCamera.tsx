import { isBarcode, plainBarcode } from '@puzzle-swap/domain/items';
import { Camera, CameraView } from 'expo-camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';
import { prepareBarcodeReader } from './barcode-reader';

/** Asks for the camera only once the member has chosen to use it. */
export function BarcodeCamera({ onRead }: { onRead(barcode: string): void }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'off' | 'starting' | 'on' | 'refused'>('off');

  async function start(): Promise<void> {
    setState('starting');
    const [permission] = await Promise.all([
      Camera.requestCameraPermissionsAsync(),
      prepareBarcodeReader(),
    ]);
    setState(permission.granted ? 'on' : 'refused');
  }

  function read({ data }: { data: string }): void {
    if (!isBarcode(plainBarcode(data))) return;
    setState('off');
    onRead(data);
  }

  if (state === 'refused') return <Text tone="muted">{t('imports.scan.noCamera')}</Text>;
  if (state !== 'on') {
    return (
      <Button
        kind="soft"
        icon={ScanBarcode}
        label={t('imports.scan.useCamera')}
        busy={state === 'starting'}
        onPress={() => start().catch(() => setState('refused'))}
      />
    );
  }
  return (
    <Field label={t('imports.scan.aim')}>
      <View style={styles.frame}>
        <CameraView
          style={styles.camera}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a'] }}
          onBarcodeScanned={read}
          onMountError={() => setState('refused')}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: radius.card, overflow: 'hidden' },
  camera: { flex: 1 },
});
