import type { Sanction } from '@puzzle-swap/domain/moderation';
import { useTranslation } from 'react-i18next';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

export function SanctionText({ sanction, by }: { sanction: Sanction; by?: string }) {
  const { t } = useTranslation();
  const { action, title, reason, undoReason, createdAt } = sanction;
  return (
    <Column gap="none">
      <Text variant="strong">
        {[t(`moderation.decided.${action}`), title].filter(Boolean).join(' · ')}
      </Text>
      <Text>{reason}</Text>
      <Text variant="small" tone="muted">
        {[t('moderation.date', { date: new Date(createdAt) }), by].filter(Boolean).join(' · ')}
      </Text>
      {undoReason !== null && (
        <Text tone="brand">{t('moderation.undone', { reason: undoReason })}</Text>
      )}
    </Column>
  );
}
