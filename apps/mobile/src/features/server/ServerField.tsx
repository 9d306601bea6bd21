import { useQueryClient } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseServer, useServerUrl } from '@/platform/server-address';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/Field';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { addressSchema, assertClubAnswers } from './address';

function ServerSheet({ current, onClose }: { current: string; onClose(): void }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const form = useSchemaForm({
    defaultValues: { address: current },
    schema: addressSchema,
    async onSubmit({ address }) {
      await assertClubAnswers(address);
      await chooseServer(address);
      void client.resetQueries();
      onClose();
    },
  });
  const footer = (
    <Button label={t('phone.club.use')} busy={form.isSubmitting} onPress={form.submit} />
  );
  return (
    <Sheet title={t('phone.club.title')} dirty={form.isDirty} footer={footer} onClose={onClose}>
      <TextField
        {...form.text('address')}
        label={t('phone.club.address')}
        hint={t('phone.club.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <ErrorText>{form.failure}</ErrorText>
    </Sheet>
  );
}

/** Lets a guest say which club the app talks to, and asks at once if the build names none. */
export function ServerField() {
  const { t } = useTranslation();
  const url = useServerUrl();
  const [choosing, setChoosing] = useState(url === '');
  return (
    <>
      <Card flush>
        <MenuRow
          icon={Globe}
          label={t('phone.club.title')}
          detail={url.replace(/^https:\/\//, '') || t('phone.club.none')}
          onPress={() => setChoosing(true)}
        />
      </Card>
      {choosing && <ServerSheet current={url} onClose={() => setChoosing(false)} />}
    </>
  );
}
