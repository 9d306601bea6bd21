import type { Message } from '@puzzle-swap/domain/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFromBlocked } from '@/features/blocks/is-from-blocked';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { useMe } from '@/platform/account';
import { Button } from '@/ui/Button';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

/** `text` is the body, or a system message's sentence. */
export function MessageBubble({
  message,
  text,
  isOwn,
}: {
  message: Message;
  text: string;
  isOwn: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const me = useMe();
  const { photo } = message;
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
  return (
    <View style={[styles.bubble, isOwn && styles.own]}>
      {photo && (
        <Tappable aria-label={t('photos.enlarge')} onPress={() => setEnlarged(true)}>
          <Picture photo={photo} side={200} />
        </Tappable>
      )}
      {message.body || !photo ? (
        <Text selectable tone={isOwn ? 'onBrand' : 'ink'}>
          {text}
        </Text>
      ) : null}
      {enlarged && photo && <PhotoViewer photo={photo} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  system: { paddingVertical: space.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.brand, borderColor: colors.brand },
}));
