import type { ItemCard } from '@puzzle-swap/domain/items';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { kindOf } from './labels';

export function ItemRow({
  item,
  detail,
  children,
}: {
  item: ItemCard;
  detail?: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Tappable style={{ flex: 1 }} onPress={() => router.push(`/items/${item.id}`)}>
          <Row gap="md">
            <Picture photo={item.photos[0]} side={56} />
            <Column fill gap="none">
              <Text variant="strong" numberOfLines={2}>
                {item.title}
              </Text>
              <Text variant="small" tone="muted">
                {detail ?? kindOf(t, item).join(' · ')}
              </Text>
            </Column>
          </Row>
        </Tappable>
        {children}
      </Row>
    </Card>
  );
}
