import type { MemberCard } from '@puzzle-swap/domain/members';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Avatar } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { nameOf, standingOf } from './labels';

/** `compact` keeps it to two lines, for a header. */
export function MemberRow({ member, compact }: { member: MemberCard; compact?: boolean }) {
  const lines = compact ? 1 : undefined;
  const { t } = useTranslation();
  const isLive = member.status === 'active';
  const row = (
    <Row gap="md">
      <Avatar name={nameOf(t, member)} url={member.avatarUrl} />
      <Column fill gap="none">
        <Text numberOfLines={lines} variant="strong">
          {nameOf(t, member)}
        </Text>
        <Text numberOfLines={lines} variant="small" tone="muted">
          {standingOf(t, member)}
        </Text>
      </Column>
      {isLive && !compact && <Icon glyph={ChevronRight} size={18} tone="muted" />}
    </Row>
  );
  return isLive ? (
    <Tappable onPress={() => router.push(`/users/${member.id}`)}>{row}</Tappable>
  ) : (
    row
  );
}
