import type { Photo } from '@puzzle-swap/domain/photos';
import type { Match } from '@puzzle-swap/domain/wishes';
import { router } from 'expo-router';
import CornerRightDown from 'lucide-react-native/icons/corner-right-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/features/members/labels';
import { distanceText } from '@/features/places/labels';
import { useMe } from '@/platform/account';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

interface LegRowProps {
  leg: Omit<Match['legs'][number], 'item'> & { item: { title: string } };
  photo: Photo | null | undefined;
  /** The screen that it opens, if any. */
  href?: string;
  children?: ReactNode;
}

/** Who gives what to whom. */
export function LegRow({
  leg: { from, to, item, distanceBand },
  photo,
  href,
  children,
}: LegRowProps) {
  const { t } = useTranslation();
  const me = useMe();
  const row = (
    <Row gap="md">
      <Picture photo={photo} side={52} />
      <Column fill gap="none" align="flex-start">
        <Text variant="strong">
          {t(from.id === me.id ? 'wishes.youGive' : 'wishes.gives', {
            name: nameOf(t, from),
            title: item.title,
          })}
        </Text>
        <Text variant="small" tone="muted">
          {`${t(to.id === me.id ? 'wishes.toYou' : 'wishes.to', { name: nameOf(t, to) })} · ${distanceText(t, distanceBand)}`}
        </Text>
        {children}
      </Column>
      <Icon glyph={CornerRightDown} size={18} tone="muted" />
    </Row>
  );
  return href ? <Tappable onPress={() => router.push(href)}>{row}</Tappable> : row;
}
