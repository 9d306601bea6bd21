import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { pickPhotos } from '@/features/photos/pick';
import { useFieldErrorText } from '@/i18n/errors';
import { useOutbox } from '@/platform/outbox';
import { DRAFT, useRemembered } from '@/platform/use-remembered';
import { IconButton } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { MessageInput } from './MessageInput';
import { checkBody, type MessageDraft, sendMessage } from './send-message';
import { useContactWarning } from './use-contact-warning';

const BLANK: MessageDraft = { body: '' };

interface MessageFormProps {
  draft: MessageDraft;
  onChange(draft: MessageDraft): void;
  onSend(draft: MessageDraft): Promise<void>;
}

export function MessageForm({ draft, onChange, onSend }: MessageFormProps) {
  const { t } = useTranslation();
  const [textOf, contact] = [useFieldErrorText(), useContactWarning()];
  const { height } = useWindowDimensions();
  const [problem, setProblem] = useState<string>();
  // The member can type on while a photo is being shrunk.
  const latest = useRef(draft);
  latest.current = draft;
  const canSend = draft.photo !== undefined || draft.body.trim() !== '';

  function change(part: Partial<MessageDraft>): void {
    setProblem(undefined);
    onChange({ ...latest.current, ...part });
  }

  function send(body: string): void {
    onChange(BLANK);
    onSend({ body, photo: draft.photo }).catch(() => {
      onChange(draft);
      setProblem(t('outbox.deviceFull'));
    });
  }

  function submit(): void {
    if (!canSend) return;
    const { body, error } = checkBody(draft);
    if (error) setProblem(textOf(error));
    else contact.guard(body, () => send(body));
  }

  return (
    <>
      <ErrorText>{problem}</ErrorText>
      {draft.photo ? (
        <Row>
          <Picture photo={draft.photo} side={64} />
          <IconButton
            icon={X}
            label={t('photos.remove')}
            onPress={() => change({ photo: undefined })}
          />
        </Row>
      ) : null}
      <Row align="flex-end">
        <IconButton
          icon={ImageIcon}
          label={t('chat.addPhoto')}
          onPress={() => pickPhotos('library', 1).then(([photo]) => photo && change({ photo }))}
        />
        <Column fill>
          <MessageInput
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft.body}
            maxHeight={height / 5}
            onChangeText={(body) => change({ body })}
            onEnter={submit}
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

/** What is typed here stays on the device until it is sent. */
export function Composer({ swapId }: { swapId: string }) {
  const outbox = useOutbox();
  const [draft = BLANK, setDraft] = useRemembered(`${DRAFT}/${swapId}`, BLANK);
  return (
    <MessageForm
      draft={draft}
      onChange={setDraft}
      onSend={(message) => outbox.add(sendMessage, { ...message, swapId })}
    />
  );
}
