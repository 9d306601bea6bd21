import type { Message } from '@puzzle-swap/domain/chat';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isFromBlocked } from '@/features/blocks/is-from-blocked';
import { ReportButton } from '@/features/moderation/ReportButton';
import { useMe } from '@/platform/account';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Bubble } from './Bubble';

interface MessageBubbleProps {
  message: Message;
  /** The body, or a system message's sentence. */
  text: string;
}

export const MessageBubble = memo(function MessageBubble({ message, text }: MessageBubbleProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const me = useMe();
  const { photo, body, senderId } = message;
  if (isFromBlocked(message, me) && !revealed) {
    return <Button kind="plain" label={t('blocks.reveal')} onPress={() => setRevealed(true)} />;
  }
  if (message.kind === 'system') {
    return (
      <Text variant="small" tone="muted" centered style={styles.system}>
        {t('chat.stamped', { text, date: new Date(message.createdAt) })}
      </Text>
    );
  }
  const isOwn = senderId === me.id;
  return (
    <Bubble
      kind={isOwn ? 'own' : 'theirs'}
      photo={photo}
      text={photo ? body : text}
      aside={
        !isOwn && !message.removed && <ReportButton target={{ type: 'message', id: message.id }} />
      }
    />
  );
});

const styles = StyleSheet.create({ system: { paddingVertical: space.sm } });
