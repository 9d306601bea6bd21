import { accountApi, DELETE_WORD } from '@puzzle-swap/domain/account';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SignInForm } from '@/features/auth/CredentialsScreen';
import { call } from '@/platform/api';
import { signOut, useSession } from '@/platform/session';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';

function DeleteAccountForm() {
  const { t } = useTranslation();
  const form = useSchemaForm({
    defaultValues: { confirm: '' },
    schema: accountApi.remove.body,
    async onSubmit(body) {
      await call(accountApi.remove, { body });
      // Signing out mounts every screen afresh, so only the address can remember this.
      router.setParams({ done: 'yes' });
      await signOut();
    },
  });
  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button
        kind="danger"
        label={t('account.confirm')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('account.title')} footer={footer}>
      <Text>{t('account.erased')}</Text>
      <Text>{t('account.retained')}</Text>
      <TextField
        {...form.text('confirm')}
        label={t('account.typeWord', { word: DELETE_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}

/** Also a plain web link, for someone who no longer has the app. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { done } = useLocalSearchParams();
  if (useSession((session) => session.me)) return <DeleteAccountForm />;
  if (done) return <Redirect href="/welcome" />;
  return (
    <Screen title={t('account.title')}>
      <Text>{t('account.signInFirst')}</Text>
      <SignInForm />
    </Screen>
  );
}
