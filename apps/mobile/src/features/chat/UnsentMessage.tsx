import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refused, Waiting } from '@/features/outbox/WriteStatus';
import { type Queued, useOutbox } from '@/platform/outbox';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Bubble } from './Bubble';
import { MessageForm } from './Composer';
import { type MessageDraft, type MessageWrite, sendMessage } from './send-message';

function EditSheet({ write, onClose }: { write: Queued<MessageWrite>; onClose(): void }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [draft, setDraft] = useState<MessageDraft>(write.input);

  async function send(edited: MessageDraft): Promise<void> {
    await outbox.add(sendMessage, { ...edited, swapId: write.input.swapId });
    await outbox.discard(write);
  }

  return (
    <Sheet title={t('chat.editMessage')} dirty={draft.body !== write.input.body} onClose={onClose}>
      <MessageForm draft={draft} onChange={setDraft} onSend={send} />
    </Sheet>
  );
}

/** Of several that wait, only the last says so. */
export function UnsentMessage({ write, isLast }: { write: Queued<MessageWrite>; isLast: boolean }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { input, refusal } = write;
  return (
    <Column gap="none" align="flex-end">
      <Bubble kind="unsent" text={input.body} photo={input.photo} />
      {refusal ? (
        <Refused
          kind={sendMessage}
          write={write}
          refusal={refusal}
          align="flex-end"
          onEdit={() => setEditing(true)}
        />
      ) : (
        isLast && <Waiting online={t('outbox.sending')} offline={t('outbox.sendsLater')} />
      )}
      {editing && <EditSheet write={write} onClose={() => setEditing(false)} />}
    </Column>
  );
}
