import { type Item, itemsApi } from '@puzzle-swap/domain/items';
import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { kindOf } from '@/features/items/labels';
import { saveItem, withPendingEdits } from '@/features/items/save-item';
import { useQueued } from '@/platform/outbox';
import { useApiPages, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { ConfirmDiscard } from '@/ui/Sheet';
import { Empty, Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { type Draft, draftOf } from './draft';
import { ConditionFields, FormProblem, PieceCountField, StatusField } from './fields';
import { PhotosField } from './PhotosField';
import { useItemForm } from './use-item-form';
import { useSaveEdit } from './use-save-edit';

interface StepProps {
  draft: Item;
  position: string;
  status: Draft['status'];
  onNext(status: Draft['status']): void;
}

/** Asks only for what the draft lacks: a photo, its condition, and perhaps its piece count. */
function Step({ draft, position, status, onNext }: StepProps) {
  const { t } = useTranslation();
  const save = useSaveEdit(withPendingEdits(draft, []));
  const form = useItemForm({ ...draftOf(draft), status }, (item) =>
    save(item).then(() => onNext(item.status === 'swappable' ? 'swappable' : 'kept')),
  );
  const [skipping, setSkipping] = useState(false);
  const skip = () => onNext(status);

  const footer = (
    <>
      <FormProblem form={form} />
      <Row wrap align="stretch">
        <Button
          kind="soft"
          label={t('editor.skip')}
          grow
          onPress={form.isDirty ? () => setSkipping(true) : skip}
        />
        <Button label={t('editor.saveAndNext')} grow onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Screen title={t('editor.draftsTitle')} footer={footer} dirty={form.isDirty}>
      <Column gap="xs" aria-live="polite">
        <Text variant="label" tone="brand">
          {position}
        </Text>
        <Text variant="heading">{draft.title}</Text>
        <Text tone="muted">
          {[...kindOf(t, draft), draft.brand, draft.setNumber].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <PhotosField form={form} />
      <ConditionFields form={form} />
      {draft.pieceCount === null && draft.category !== 'board_game' && (
        <PieceCountField form={form} />
      )}
      <StatusField form={form} />
      {skipping && <ConfirmDiscard onDiscard={skip} onKeep={() => setSkipping(false)} />}
    </Screen>
  );
}

export function DraftsScreen() {
  const { t } = useTranslation();
  const drafts = useApiPages(itemsApi.drafts, { query: {} });
  const total = useApiQuery(itemsApi.drafts, { query: {} }).data?.total ?? 0;
  const writes = useQueued(saveItem);
  const [seen, setSeen] = useState<string[]>([]);
  const [status, setStatus] = useState<Draft['status']>('kept');
  // Held, so that a refresh of the list never changes the item under the member's camera.
  const [current, setCurrent] = useState<Item>();

  const isOpen = ({ id }: Item) =>
    !seen.includes(id) && !writes.some(({ input }) => input.edit?.id === id);
  const open = drafts.data?.filter(isOpen) ?? [];
  if (!current && open[0]) setCurrent(open[0]);

  const { hasNextPage, isError, fetchStatus, fetchNextPage } = drafts;
  const unloaded = hasNextPage ? total - (drafts.data?.length ?? 0) : 0;
  const needsMore = open.length < 3 && hasNextPage && !isError && fetchStatus === 'idle';
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  if (current) {
    return (
      <Step
        key={current.id}
        draft={current}
        position={t('editor.draftsLeft', { count: Math.max(1, open.length + unloaded) })}
        status={status}
        onNext={(chosen) => {
          setStatus(chosen);
          setSeen([...seen, current.id]);
          setCurrent(undefined);
        }}
      />
    );
  }
  return (
    <Screen title={t('editor.draftsTitle')}>
      {drafts.data && !hasNextPage ? (
        <Empty icon={PackageCheck} message={t('editor.draftsDone')}>
          <Button label={t('editor.backToBox')} onPress={() => router.dismissTo('/box')} />
        </Empty>
      ) : (
        <Unloaded query={drafts} />
      )}
    </Screen>
  );
}
