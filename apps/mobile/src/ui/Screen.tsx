import { router, useFocusEffect, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { LeaveGuard } from './LeaveGuard';
import { Text } from './Text';
import { COLUMN_WIDTH, makeStyles, space, type Tone } from './theme';

/** How far down the window screens start, below the status bar and any banner. */
export const ScreenTop = createContext(0);

/** A screen opened from a link has nothing behind it, so it goes home instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ ground }: { ground?: Tone }) {
  const { t } = useTranslation();
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} ground={ground} onPress={goBack} />
  );
}

/** Names the browser's tab and history entry after the screen in front. */
function useWindowTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = title ? `${title} · Puzzle Swap` : 'Puzzle Swap';
    }, [title]),
  );
}

interface ScreenProps {
  /** Text, or something of the screen's own. Without one there is no header. */
  title?: ReactNode;
  /** A tab's large title, with no way back. */
  root?: boolean;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Turn it off when the content is a list, which scrolls by itself. */
  scroll?: boolean;
  /** Lets a grid use a wide window. */
  wide?: boolean;
  /** For a form: whether to ask before leaving. */
  dirty?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  root,
  actions,
  footer,
  scroll = true,
  wide,
  dirty,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, wide && styles.wide];
  // The tab bar already clears the home indicator.
  const bottomInset = useNavigation().getState()?.type === 'tab' ? 0 : insets.bottom;
  useWindowTitle(typeof title === 'string' ? title : '');
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard may cover the home indicator's margin.
      keyboardVerticalOffset={use(ScreenTop) - bottomInset}
      style={styles.screen}
    >
      {title !== undefined && (
        <View style={[column, styles.header, root && styles.rootHeader]}>
          {!root && <BackButton />}
          <View style={root ? styles.rootTitle : styles.fill}>
            {typeof title === 'string' ? (
              <Text variant={root ? 'title' : 'heading'}>{title}</Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
      )}
      {scroll ? (
        <ScrollView
          // So that a page with no control in it still scrolls by keyboard.
          focusable={Platform.OS === 'web'}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
      {/* Not a padding, which KeyboardAvoidingView would replace with its own. */}
      <View style={[Boolean(footer) && styles.belowFooter, { height: bottomInset }]} />
      {dirty !== undefined && <LeaveGuard dirty={dirty} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  wide: { maxWidth: 1200 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  rootTitle: { flexGrow: 1, flexShrink: 1 },
  // Under large text, actions drop below the title.
  rootHeader: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: 76,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
  },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { backgroundColor: colors.card, borderTopColor: colors.line, borderTopWidth: 1 },
  belowFooter: { backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
