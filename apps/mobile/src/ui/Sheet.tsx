import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { ErrorText } from './Field';
import { Row } from './Layout';
import { Text } from './Text';
import { makeStyles, radius, space, useIsWide } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Something has been typed: ask before closing. */
  dirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone, and is a dialog on a wide screen. Render it to open it. */
export function Sheet({ title, onClose, dirty, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const [asking, setAsking] = useState(false);
  const margins = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const dismiss = dirty ? () => setAsking(true) : onClose;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={wide ? 0 : -insets.bottom}
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <View
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, wide ? styles.dialog : margins]}
        >
          <Row justify="space-between" align="flex-start" style={styles.header}>
            <Text variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={dismiss} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {asking && <ConfirmDiscard onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
}

export function Confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  onClose,
}: ConfirmProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        kind={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} kind="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{message}</Text>
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}

export function ConfirmDiscard({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  const { t } = useTranslation();
  return (
    <Confirm
      danger
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.paper,
    // In the dark, the scrim alone hardly sets a sheet apart.
    boxShadow: `0 0 0 1px ${colors.line}`,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: 520, marginBottom: space.xl, borderRadius: radius.sheet },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  title: { marginVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
