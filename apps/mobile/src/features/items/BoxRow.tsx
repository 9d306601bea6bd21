import { isDraft, isEditable } from '@puzzle-swap/domain/items';
import type { ItemInSwap } from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Refused, Waiting } from '@/features/outbox/WriteStatus';
import { type Queued, useOutbox } from '@/platform/outbox';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CheckMark } from '@/ui/CheckMark';
import { Column, Row } from '@/ui/Layout';
import { Tag } from '@/ui/Tag';
import { Tappable } from '@/ui/Tappable';
import { showToast } from '@/ui/Toast';
import { Toggle } from '@/ui/Toggle';
import { makeStyles } from '@/ui/theme';
import { ItemRow, ItemSummary } from './ItemRow';
import { type ItemWrite, type ShownItem, saveItem } from './save-item';

export function WaitingToSave() {
  const { t } = useTranslation();
  return <Waiting online={t('outbox.saving')} offline={t('outbox.savesLater')} />;
}

function Control({ item, swaps }: { item: ShownItem; swaps: ItemInSwap[] }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { id, title, status } = item;

  function setSwappable(swappable: boolean): void {
    const changed = { ...item, status: swappable ? 'swappable' : 'kept' } as const;
    outbox
      .add(saveItem, { item: changed, edit: { id, fields: ['status'] } })
      .catch(() => showToast(t('outbox.deviceFull')));
  }

  if (status === 'in_swap' && swaps[0]?.yourTurn) {
    return <Tag kind="brand" label={t('swaps.yourTurn')} />;
  }
  if (!isEditable(status)) return null;
  // No switch while requests wait: one stray tap would close them all.
  if (swaps.length > 0) {
    return <Tag kind="attention" label={t('items.requests', { count: swaps.length })} />;
  }
  if (isDraft(item)) {
    return (
      <Button
        pill
        kind="soft"
        label={t('items.finish')}
        aria-label={t('items.finishItem', { title })}
        onPress={() => router.push(`/items/${id}/edit`)}
      />
    );
  }
  return (
    <Toggle
      bare
      label={t('items.offerItem', { title })}
      value={status === 'swappable'}
      onChange={setSwappable}
    />
  );
}

interface BoxRowProps {
  item: ShownItem;
  swaps: ItemInSwap[];
  onLongPress(): void;
}

export function BoxRow({ item, swaps, onLongPress }: BoxRowProps) {
  const { t } = useTranslation();
  const name = item.status === 'in_swap' ? swaps[0]?.partnerName : undefined;
  const partner = name === undefined ? undefined : t('items.with', { name });
  return (
    <ItemRow
      item={item}
      detail={item.isPending ? <WaitingToSave /> : partner}
      onLongPress={onLongPress}
    >
      <Control item={item} swaps={swaps} />
    </ItemRow>
  );
}

interface SelectableRowProps {
  item: ShownItem;
  checked: boolean;
  onPress(): void;
}

export function SelectableRow({ item, checked, onPress }: SelectableRowProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={item.title}
      aria-checked={checked}
      disabled={item.status === 'in_swap'}
      onPress={onPress}
    >
      <Card style={checked && styles.checked}>
        <Row>
          <Column fill>
            <ItemSummary item={item} />
          </Column>
          <CheckMark checked={checked} />
        </Row>
      </Card>
    </Tappable>
  );
}

/** A new item that waits, or any write that was refused. */
export function UnsavedRow({ write }: { write: Queued<ItemWrite> }) {
  const styles = useStyles();
  const { id, input, refusal } = write;
  return (
    <Card style={refusal && styles.refused}>
      <ItemSummary item={input.item} detail={refusal ? undefined : <WaitingToSave />} />
      {refusal && (
        <Refused
          kind={saveItem}
          write={write}
          refusal={refusal}
          align="flex-start"
          onEdit={() => router.push(`/unsent/${id}`)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  checked: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  refused: { borderColor: colors.attention },
}));
