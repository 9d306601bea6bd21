import { type Swap, swapsApi } from '@puzzle-swap/domain/swaps';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/features/chat/Composer';
import { MessageList } from '@/features/chat/MessageList';
import { MemberRow } from '@/features/members/MemberRow';
import { SafetyMenu } from '@/features/moderation/SafetyMenu';
import { useApiQuery } from '@/platform/queries';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { FoldingSummary } from './FoldingSummary';
import { messageText } from './sentences';

function Thread({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const { id } = swap;
  const footer = swap.canMessage ? (
    <Composer swapId={id} />
  ) : (
    <Text tone="muted" centered>
      {t('chat.errors.thread_closed')}
    </Text>
  );
  return (
    <Screen
      scroll={false}
      title={<MemberRow compact member={swap.partner} />}
      actions={<SafetyMenu member={swap.partner} about={{ type: 'swap', id }} />}
      footer={footer}
    >
      <FoldingSummary swap={swap} />
      <MessageList swapId={id} textOf={(message) => messageText(t, message, swap)} />
    </Screen>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const swap = useApiQuery(swapsApi.get, { params: { id } });
  if (swap.data) return <Thread key={id} swap={swap.data} />;
  return (
    <Screen title="">
      <Unloaded query={swap} />
    </Screen>
  );
}
