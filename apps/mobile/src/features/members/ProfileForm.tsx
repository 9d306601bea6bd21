import { type Area, membersApi, profileFieldsSchema } from '@puzzle-swap/domain/members';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { pickPhotos, uploadPhoto } from '@/features/photos/pick';
import { setLanguage } from '@/i18n';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { call } from '@/platform/api';
import { setMe, signOut } from '@/platform/session';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Avatar } from '@/ui/Picture';
import { goBack, Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { AreaField } from './AreaField';
import { LANGUAGE_OPTIONS } from './labels';

function ProfileForm({ isSetup }: { isSetup: boolean }) {
  const { t } = useTranslation();
  const [me, client, errorText] = [useMe(), useQueryClient(), useErrorText()];
  const area = (isSetup ? null : undefined) as Area | null | undefined;
  const form = useSchemaForm({
    defaultValues: { displayName: me.displayName, language: me.language, avatar: me.avatar, area },
    schema: profileFieldsSchema.partial(),
    async onSubmit(body) {
      await setMe(await call(membersApi.updateMe, { body }));
      void client.invalidateQueries();
      if (!isSetup) goBack();
    },
  });
  const { avatar, displayName } = form.values;
  const upload = useMutation({
    networkMode: 'always',
    mutationFn: uploadPhoto,
    onSuccess: (photo) => form.set('avatar', photo),
  });
  const choosePhoto = () => pickPhotos('library', 1).then(([uri]) => uri && upload.mutate(uri));

  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button
        label={t(isSetup ? 'members.start' : 'common.save')}
        busy={form.isSubmitting || upload.isPending}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen
      root={isSetup}
      dirty={!isSetup && form.isDirty}
      title={t(isSetup ? 'members.setupTitle' : 'members.edit')}
      footer={footer}
    >
      <Row wrap gap="md">
        <Avatar side={72} name={displayName.trim() || '?'} url={avatar?.thumbUrl ?? null} />
        <Button
          pill
          kind="soft"
          label={t('members.choosePhoto')}
          busy={upload.isPending}
          onPress={choosePhoto}
        />
        {avatar && (
          <Button
            pill
            kind="plain"
            label={t('photos.remove')}
            onPress={() => form.set('avatar', null)}
          />
        )}
      </Row>
      <ErrorText>{upload.error ? errorText(upload.error) : form.errorOf('avatar')}</ErrorText>
      <TextField
        {...form.text('displayName')}
        label={t('members.displayName')}
        hint={t('members.displayNameHint')}
      />
      <AreaField {...form.control('area')} currentCity={me.city} />
      {isSetup && (
        <>
          <SingleChoice
            label={t('members.language')}
            options={LANGUAGE_OPTIONS}
            value={form.values.language}
            onChange={(language) => {
              form.set('language', language);
              setLanguage(language);
            }}
          />
          <Button kind="plain" label={t('members.signOut')} onPress={signOut} />
        </>
      )}
    </Screen>
  );
}

export const SetupScreen = () => <ProfileForm isSetup />;
export const EditProfileScreen = () => <ProfileForm isSetup={false} />;
