import type { Swap } from '@puzzle-swap/domain/swaps';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useMe } from '@/platform/account';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, space } from '@/ui/theme';
import { SwapSummary } from './SwapSummary';
import { nextStep } from './sentences';

/** A window lower than this, in points at the normal text size, cannot hold the summary and the chat. */
const ROOM_FOR_BOTH = 540;

/** A browser shrinks its window for the keyboard, and a phone announces it. */
function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setTyping(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return isTyping || height / fontScale < ROOM_FOR_BOTH;
}

/** The swap's summary, which shrinks to one line on request or when the chat needs the room. */
export function FoldingSummary({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const [styles, me, isCramped] = [useStyles(), useMe(), useIsCramped()];
  const maxHeight = Math.round(useWindowDimensions().height * 0.55);
  // A choice holds only for the room in which it was made.
  const [choice, setChoice] = useState<{ isCramped: boolean; isFolded: boolean }>();
  const isFolded = choice?.isCramped === isCramped ? choice.isFolded : isCramped;
  const toggle = () => setChoice({ isCramped, isFolded: !isFolded });

  return (
    <View style={styles.frame}>
      {isFolded && (
        <Tappable aria-expanded={false} style={styles.padded} onPress={toggle}>
          <Card flush style={styles.line}>
            <Row gap="md">
              <Picture photo={swap.requestedItems[0]?.photo} side={32} />
              <Text variant="label" numberOfLines={2} style={styles.step}>
                {nextStep(t, swap, me.id)}
              </Text>
              <Icon glyph={ChevronDown} tone="muted" />
            </Row>
          </Card>
        </Tappable>
      )}
      {/* Hidden rather than removed: its sheets raise the keyboard too, and must stay open. */}
      <ScrollView
        style={[styles.summary, { maxHeight: isFolded ? 0 : maxHeight }]}
        aria-hidden={isFolded}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.padded, isFolded && styles.hidden]}
      >
        <SwapSummary swap={swap} />
        <IconButton
          aria-expanded
          icon={ChevronUp}
          tone="muted"
          label={t('chat.foldSummary')}
          style={styles.fold}
          onPress={toggle}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flexShrink: 1, borderBottomColor: colors.line, borderBottomWidth: 1 },
  summary: { flexGrow: 0 },
  // A browser's sheets live outside this view, but a phone's would vanish with it.
  hidden: Platform.select({ web: { display: 'none' }, default: {} }),
  padded: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  line: { padding: space.sm, paddingRight: space.md },
  step: { flex: 1 },
  fold: { position: 'absolute', top: 0, right: space.md },
}));
