import type { ItemInSwap } from '@puzzle-swap/domain/swaps';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Queued } from '@/platform/outbox';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { BoxRow, SelectableRow, UnsavedRow } from './BoxRow';
import type { BoxLine } from './box-lines';
import { type ItemWrite, withPendingEdits } from './save-item';

interface BoxLineViewProps {
  line: BoxLine;
  writes: Queued<ItemWrite>[];
  inSwaps: ItemInSwap[] | undefined;
  /** Undefined unless items are being selected. */
  checked: boolean | undefined;
  onToggle(id: string): void;
}

function Content({ line, writes, inSwaps = [], checked, onToggle }: BoxLineViewProps) {
  const { t } = useTranslation();
  if (line.type === 'unsaved') return <UnsavedRow key={line.id} write={line.write} />;
  if (line.type === 'heading') {
    const parts = [t(`items.groups.${line.id}`), line.count && t('items.count', line)];
    return (
      <Text variant="heading" style={styles.line}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    );
  }
  const item = withPendingEdits(line.item, writes);
  const toggle = () => onToggle(item.id);
  if (checked !== undefined)
    return <SelectableRow item={item} checked={checked} onPress={toggle} />;
  const swaps = inSwaps.filter(({ itemId }) => itemId === item.id);
  return <BoxRow item={item} swaps={swaps} onLongPress={toggle} />;
}

export const BoxLineView = memo(function BoxLineView(props: BoxLineViewProps) {
  return (
    <View style={styles.line}>
      <Content {...props} />
    </View>
  );
});

const styles = StyleSheet.create({ line: { paddingTop: space.sm } });
