import {
  EVIDENCE_MESSAGES,
  moderationApi,
  type ReportReason,
  type ReportTarget,
  reasonsFor,
} from '@puzzle-swap/domain/moderation';
import { useTranslation } from 'react-i18next';
import { SWAP_VIEWS } from '@/features/swaps/views';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { showToast } from '@/ui/Toast';
import { useSchemaForm } from '@/ui/use-schema-form';

export interface Reportable {
  type: ReportTarget;
  id: string;
}

export function ReportSheet({
  target: { type, id },
  onClose,
}: {
  target: Reportable;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const report = useApiMutation(moderationApi.report, { invalidates: SWAP_VIEWS });
  const form = useSchemaForm({
    defaultValues: { reason: null as ReportReason | null, note: '' },
    schema: moderationApi.report.body,
    toInput: (values) => ({ ...values, targetType: type, targetId: id }),
    async onSubmit(body) {
      await report.mutateAsync({ body });
      onClose();
      showToast(t('moderation.reported'));
    },
  });
  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t('moderation.send')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet
      title={t(`moderation.report.${type}`)}
      dirty={form.values.note !== ''}
      footer={footer}
      onClose={onClose}
    >
      <SingleChoice
        {...form.control('reason')}
        label={t('moderation.why')}
        options={reasonsFor(type).map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField
        {...form.text('note')}
        label={t('moderation.note')}
        hint={t('editor.optional')}
        multiline
      />
      <Text variant="small" tone="muted">
        {type === 'swap' || type === 'message'
          ? t(`moderation.shares.${type}`, { limit: EVIDENCE_MESSAGES[type] })
          : t('moderation.shares.other')}
      </Text>
    </Sheet>
  );
}
