import { type Import, importsApi } from '@puzzle-swap/domain/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Confirm } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { IMPORT_VIEWS } from './use-import';

export function UndoButton({ record, onUndone }: { record: Import; onUndone?(): void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [asking, setAsking] = useState(false);
  const undo = useApiMutation(importsApi.undo, { invalidates: IMPORT_VIEWS });

  function finish({ removedCount }: { removedCount: number }): void {
    showToast(t('imports.undone', { count: removedCount }));
    setAsking(false);
    onUndone?.();
  }

  return (
    <>
      <Button kind="plain" label={t('imports.undo')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          danger
          title={t('imports.undoTitle')}
          message={t('imports.undoMessage', { name: record.fileName })}
          confirmLabel={t('imports.undoConfirm')}
          cancelLabel={t('swaps.notNow')}
          busy={undo.isPending}
          error={undo.error ? errorText(undo.error) : undefined}
          onConfirm={() => undo.mutate({ params: { id: record.id } }, { onSuccess: finish })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function EarlierImports() {
  const { t } = useTranslation();
  const records = useApiQuery(importsApi.list, { query: {} }).data?.items ?? [];
  if (records.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="heading">{t('imports.earlier')}</Text>
      {records.map((record) => (
        <Card key={record.id}>
          <Row>
            <Column fill gap="none">
              <Text variant="strong" numberOfLines={1}>
                {record.fileName}
              </Text>
              <Text variant="small" tone="muted">
                {t('imports.record', { count: record.itemCount, date: new Date(record.createdAt) })}
              </Text>
            </Column>
            <UndoButton record={record} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
