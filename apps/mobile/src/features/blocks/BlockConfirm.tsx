import { blocksApi } from '@puzzle-swap/domain/blocks';
import type { MemberCard } from '@puzzle-swap/domain/members';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { Confirm } from '@/ui/Sheet';
import { useBlocking } from './use-blocking';

export function BlockConfirm({
  member,
  leave,
  onClose,
}: {
  member: MemberCard;
  leave?: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [errorText, block] = [useErrorText(), useBlocking(blocksApi.block)];

  function onSuccess(): void {
    onClose();
    if (leave) router.dismissTo('/');
  }

  return (
    <Confirm
      danger
      title={t('blocks.blockMember', { name: member.displayName })}
      message={t('blocks.explanation')}
      confirmLabel={t('blocks.block')}
      busy={block.isPending}
      error={block.error ? errorText(block.error) : undefined}
      onConfirm={() => block.mutate(member.id, { onSuccess })}
      onClose={onClose}
    />
  );
}
