import { authApi } from '@puzzle-swap/domain/auth';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { call } from '@/platform/api';
import { setMe } from '@/platform/session';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useSchemaForm } from '@/ui/use-schema-form';
import { CodeField } from './fields';

interface ConfirmEmailSheetProps {
  email: string;
  resend(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmEmailSheet({ email, resend, onClose }: ConfirmEmailSheetProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const resending = useMutation({ networkMode: 'always', mutationFn: resend });
  const form = useSchemaForm({
    defaultValues: { code: '' },
    schema: authApi.confirmEmail.body,
    async onSubmit(body) {
      const me = await call(authApi.confirmEmail, { body });
      onClose();
      await setMe(me);
      showToast(t('auth.confirmed'));
    },
  });
  const footer = (
    <>
      <Button label={t('auth.confirm')} busy={form.isSubmitting} onPress={form.submit} />
      <Button
        kind="plain"
        label={t('auth.newCode')}
        busy={resending.isPending}
        onPress={() => resending.mutate()}
      />
    </>
  );
  return (
    <Sheet title={t('auth.confirmTitle')} footer={footer} onClose={onClose}>
      <Text aria-live="polite">
        {t(resending.isSuccess ? 'auth.codeSentAgain' : 'auth.codeSent', { email })}
      </Text>
      <CodeField {...form.text('code')} onSubmitEditing={form.submit} />
      <ErrorText>{resending.error ? errorText(resending.error) : form.failure}</ErrorText>
    </Sheet>
  );
}
