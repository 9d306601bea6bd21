import { chatApi } from '@puzzle-swap/domain/chat';
import { isApiError } from '@puzzle-swap/domain/core';
import type { Photo } from '@puzzle-swap/domain/photos';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotos, uploadPhoto } from '@/features/photos/pick';
import { useErrorText, useFieldErrorText } from '@/i18n/errors';
import { useApiMutation } from '@/platform/queries';
import { Button, IconButton } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Input } from '@/ui/TextField';
import { useContactWarning } from './use-contact-warning';

export function Composer({ swapId }: { swapId: string }) {
  const { t } = useTranslation();
  const [errorText, fieldErrorText, contact] = [
    useErrorText(),
    useFieldErrorText(),
    useContactWarning(),
  ];
  const [body, setBody] = useState('');
  const upload = useMutation<Photo, Error, string>({
    networkMode: 'always',
    mutationFn: uploadPhoto,
  });
  const send = useApiMutation(chatApi.send, { invalidates: [chatApi.messages] });
  const { data: photo, variables: localPhoto } = upload;
  const canSend = !send.isPending && (localPhoto ? photo !== undefined : body.trim() !== '');

  function onSuccess(): void {
    // Keeps whatever was typed while the message was on its way.
    setBody((typed) => (typed.startsWith(body) ? typed.slice(body.length) : typed));
    upload.reset();
  }

  function submit(): void {
    if (canSend)
      contact.guard(body, () =>
        send.mutate({ params: { id: swapId }, body: { body, photo } }, { onSuccess }),
      );
  }

  const error = upload.error ?? send.error;
  const bodyError = isApiError(error) && error.fields?.body;
  return (
    <>
      {error && <ErrorText>{bodyError ? fieldErrorText(bodyError) : errorText(error)}</ErrorText>}
      {localPhoto && (
        <Row>
          <Picture photo={localPhoto} side={64} />
          <IconButton icon={X} label={t('photos.remove')} onPress={upload.reset} />
          {upload.isError && (
            <Button
              pill
              kind="soft"
              label={t('common.retry')}
              onPress={() => upload.mutate(localPhoto)}
            />
          )}
        </Row>
      )}
      <Row>
        <IconButton
          icon={ImageIcon}
          label={t('chat.addPhoto')}
          onPress={() => pickPhotos('library', 1).then(([uri]) => uri && upload.mutate(uri))}
        />
        <Column fill>
          <Input
            pill
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={body}
            onChangeText={setBody}
            onSubmitEditing={submit}
            blurOnSubmit={false}
            enterKeyHint="send"
          />
        </Column>
        <IconButton
          icon={Send}
          tone="onBrand"
          ground="brand"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={submit}
        />
      </Row>
      {contact.dialog}
    </>
  );
}
