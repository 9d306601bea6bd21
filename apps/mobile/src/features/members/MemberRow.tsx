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

export function MemberRow({ member }: { member: MemberCard }) {
  const { t } = useTranslation();
  return (
    <Tappable onPress={() => router.push(`/users/${member.id}`)}>
      <Row gap="md">
        <Avatar name={nameOf(t, member)} url={member.avatarUrl} />
        <Column fill gap="none">
          <Text variant="strong">{nameOf(t, member)}</Text>
          <Text variant="small" tone="muted">
            {standingOf(t, member)}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} size={18} tone="muted" />
      </Row>
    </Tappable>
  );
}
