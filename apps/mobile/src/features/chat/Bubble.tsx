import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import type { AnyPhoto } from '@/features/photos/uploads';
import { Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

const INKS = { theirs: 'ink', own: 'onBrand', unsent: 'ink' } as const;

interface BubbleProps {
  kind: keyof typeof INKS;
  text: string;
  photo?: AnyPhoto | null;
  /** A control that a tap on the text brings up beside the bubble. */
  aside?: ReactNode;
}

export function Bubble({ kind, text, photo, aside }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  const [isOpen, setOpen] = useState(false);
  const words = (
    <Text selectable={!aside || isOpen} tone={INKS[kind]}>
      {text}
    </Text>
  );
  return (
    <Row gap="xs" justify={kind === 'theirs' ? 'flex-start' : 'flex-end'} style={styles.line}>
      <View style={[styles.bubble, styles[kind]]}>
        {photo ? (
          <Tappable aria-label={t('photos.enlarge')} onPress={() => setEnlarged(true)}>
            <Picture photo={photo} side={200} style={styles.photo} />
          </Tappable>
        ) : null}
        {text && aside ? (
          <Tappable aria-expanded={isOpen} hitSlop={space.md} onPress={() => setOpen(!isOpen)}>
            {words}
          </Tappable>
        ) : (
          Boolean(text) && words
        )}
      </View>
      {(isOpen || !text) && aside}
      {enlarged && photo ? <PhotoViewer photo={photo} onClose={() => setEnlarged(false)} /> : null}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { alignSelf: 'stretch' },
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    gap: space.xs,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  photo: { marginVertical: space.xs },
  theirs: { backgroundColor: colors.card, borderColor: colors.line },
  own: { backgroundColor: colors.brand, borderColor: colors.brand },
  unsent: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
}));
