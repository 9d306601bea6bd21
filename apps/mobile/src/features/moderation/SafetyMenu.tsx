import type { MemberCard } from '@puzzle-swap/domain/members';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockConfirm } from '@/features/blocks/BlockConfirm';
import { useMe } from '@/platform/account';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/Sheet';
import type { Tone } from '@/ui/theme';
import { type Reportable, ReportSheet } from './ReportSheet';

interface SafetyMenuProps {
  member: MemberCard;
  /** What of theirs is on screen, and can be reported besides the member. */
  about?: Reportable;
  /** The screen is one that a block takes away. */
  leave?: boolean;
  /** For a button that lies over a photo. */
  ground?: Tone;
}

export function SafetyMenu({ member, about, leave, ground }: SafetyMenuProps) {
  const { t } = useTranslation();
  const me = useMe();
  const [open, setOpen] = useState<'menu' | 'block' | Reportable>();
  const close = () => setOpen(undefined);
  const targets: Reportable[] = [...(about ? [about] : []), { type: 'user', id: member.id }];

  if (member.id === me.id || member.status === 'deleting') return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        ground={ground}
        label={t('moderation.more')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={t('moderation.more')} onClose={close}>
          <Card flush>
            {targets.map((target) => (
              <MenuRow
                key={target.type}
                icon={Flag}
                label={t(`moderation.report.${target.type}`)}
                onPress={() => setOpen(target)}
              />
            ))}
            {!me.blocked.includes(member.id) && (
              <MenuRow
                danger
                icon={Ban}
                label={t('blocks.blockMember', { name: member.displayName })}
                onPress={() => setOpen('block')}
              />
            )}
          </Card>
        </Sheet>
      )}
      {open === 'block' && <BlockConfirm member={member} leave={leave} onClose={close} />}
      {typeof open === 'object' && <ReportSheet target={open} onClose={close} />}
    </>
  );
}
