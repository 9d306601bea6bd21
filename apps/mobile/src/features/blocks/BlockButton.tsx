import { blocksApi } from '@puzzle-swap/domain/blocks';
import type { MemberCard } from '@puzzle-swap/domain/members';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { IconButton } from '@/ui/Button';
import { Confirm } from '@/ui/Sheet';
import { useBlocking } from './use-blocking';

/** `leave` is for a screen that the block takes away. */
export function BlockButton({ member, leave }: { member: MemberCard; leave?: boolean }) {
  const { t } = useTranslation();
  const [me, errorText, block] = [useMe(), useErrorText(), useBlocking(blocksApi.block)];
  const [asking, setAsking] = useState(false);
  const label = t('blocks.blockMember', { name: member.displayName });

  function onSuccess(): void {
    setAsking(false);
    if (leave) router.dismissTo('/');
  }

  if (member.id === me.id || member.status === 'deleting') return null;
  return (
    <>
      {!me.blocked.includes(member.id) && (
        <IconButton
          icon={Ban}
          tone="muted"
          ground="card"
          label={label}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <Confirm
          danger
          title={label}
          message={t('blocks.explanation')}
          confirmLabel={t('blocks.block')}
          busy={block.isPending}
          error={block.error ? errorText(block.error) : undefined}
          onConfirm={() => block.mutate(member.id, { onSuccess })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
