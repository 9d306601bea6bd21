import type { ErrorReply } from '@puzzle-swap/domain/core';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFieldErrorText } from '@/i18n/errors';
import { type Queued, useOutbox, type WriteKind } from '@/platform/outbox';
import { useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { ConfirmDiscard } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export function Waiting({ online, offline }: { online: string; offline: string }) {
  return (
    <Row gap="xs">
      <Icon glyph={Clock} size={14} tone="muted" />
      <Text variant="small" tone="muted">
        {useIsOnline() ? online : offline}
      </Text>
    </Row>
  );
}

interface RefusedProps<Input, Result> {
  kind: WriteKind<Input, Result>;
  write: Queued<Input>;
  refusal: ErrorReply;
  align: 'flex-start' | 'flex-end';
  onEdit(): void;
}

/** Why the server refused a queued write, and what the member can do about it. */
export function Refused<Input, Result>(props: RefusedProps<Input, Result>) {
  const { kind, write, refusal, align, onEdit } = props;
  const { t } = useTranslation();
  const [outbox, textOf] = [useOutbox(), useFieldErrorText()];
  const [discarding, setDiscarding] = useState(false);
  return (
    <Column gap="sm" align={align}>
      <ErrorText>{textOf(refusal)}</ErrorText>
      <Row wrap gap="xs" justify={align}>
        <Button pill style={styles.button} kind="soft" label={t('common.edit')} onPress={onEdit} />
        <Button
          pill
          style={styles.button}
          kind="soft"
          label={t('common.retry')}
          onPress={() => outbox.retry(kind, write)}
        />
        <Button
          pill
          style={styles.button}
          kind="danger"
          label={t('outbox.discard')}
          onPress={() => setDiscarding(true)}
        />
      </Row>
      {discarding && (
        <ConfirmDiscard
          onDiscard={() => outbox.discard(write)}
          onKeep={() => setDiscarding(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: space.md } });
