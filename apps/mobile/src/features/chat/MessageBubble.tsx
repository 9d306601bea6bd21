import type { Message } from '@puzzle-swap/domain/chat';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFromBlocked } from '@/features/blocks/is-from-blocked';
import { ReportButton } from '@/features/moderation/ReportButton';
import { useMe } from '@/platform/account';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Bubble } from './Bubble';

function Caption({ children }: { children: string }) {
  return (
    <Text variant="small" tone="muted" centered style={styles.caption}>
      {children}
    </Text>
  );
}

interface MessageBubbleProps {
  message: Message;
  /** The body, or a system message's sentence. */
  text: string;
  /** Whether it comes after a silence, and so says when it was written. */
  isStamped: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  text,
  isStamped,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const me = useMe();
  const { photo, body, senderId } = message;
  if (isFromBlocked(message, me) && !revealed) {
    return <Button kind="plain" label={t('blocks.reveal')} onPress={() => setRevealed(true)} />;
  }
  const date = new Date(message.createdAt);
  const isToday = date.toDateString() === new Date().toDateString();
  const stamp = () => t(isToday ? 'chat.today' : 'chat.earlier', { date });
  if (message.kind === 'system') return <Caption>{`${text} · ${stamp()}`}</Caption>;

  const isOwn = senderId === me.id;
  const report = <ReportButton target={{ type: 'message', id: message.id }} />;
  return (
    <View>
      {isStamped && <Caption>{stamp()}</Caption>}
      <Bubble
        kind={isOwn ? 'own' : 'theirs'}
        photo={photo}
        text={photo ? body : text}
        aside={!isOwn && !message.removed && report}
      />
    </View>
  );
});

const styles = StyleSheet.create({ caption: { paddingVertical: space.sm } });
