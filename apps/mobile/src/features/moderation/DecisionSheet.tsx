import { type Case, type ModerationAction, moderationApi } from '@puzzle-swap/domain/moderation';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/features/members/labels';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';

export type Intent = { action: ModerationAction } | { undo: string };

const invalidates = [moderationApi.queue, moderationApi.openCount];

/** Every decision, and every undoing of one, is logged with a reason. */
export function DecisionSheet({
  report,
  intent,
  onClose,
}: {
  report: Case;
  intent: Intent;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const decide = useApiMutation(moderationApi.decide, { invalidates });
  const undo = useApiMutation(moderationApi.undo, { invalidates });
  const action = 'action' in intent ? intent.action : undefined;
  const form = useSchemaForm({
    defaultValues: { reason: '', blamedId: action === 'suspend_user' ? report.subject.id : '' },
    schema: moderationApi.undo.body,
    async onSubmit({ reason }, { blamedId }) {
      await ('undo' in intent
        ? undo.mutateAsync({ params: { id: intent.undo }, body: { reason } })
        : decide.mutateAsync({
            params: { id: report.id },
            body: { ...intent, reason, blamedId: blamedId || undefined },
          }));
      onClose();
    },
  });
  const parties = report.parties.map((party) => ({ value: party.id, label: nameOf(t, party) }));
  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t('swaps.yes')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet
      title={t(`moderation.actions.${action ?? 'undo'}`)}
      dirty={form.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <Text>{t(`moderation.effects.${action ?? 'undo'}`)}</Text>
      {action === 'cancel_swap' && (
        <SingleChoice
          {...form.control('blamedId')}
          label={t('moderation.atFault')}
          options={[{ value: '', label: t('moderation.nobody') }, ...parties]}
        />
      )}
      {action === 'suspend_user' && parties.length > 0 && (
        <SingleChoice
          {...form.control('blamedId')}
          label={t('moderation.whom')}
          options={parties}
        />
      )}
      <TextField
        {...form.text('reason')}
        label={t('moderation.reason')}
        hint={t('moderation.reasonHint')}
        multiline
      />
    </Sheet>
  );
}
