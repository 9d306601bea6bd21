import type { ItemCard } from '@puzzle-swap/domain/items';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AnyPhoto } from '@/features/photos/uploads';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { kindOf } from './labels';

type Summarised = Pick<ItemCard, 'title' | 'category' | 'pieceCount'> & { photos: AnyPhoto[] };

/** A photo, the title, and under it the kind of item or else `detail`. */
export function ItemSummary({ item, detail }: { item: Summarised; detail?: ReactNode }) {
  const { t } = useTranslation();
  const line = detail ?? kindOf(t, item).join(' · ');
  return (
    <Row gap="md">
      <Picture photo={item.photos[0]} side={56} />
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        {typeof line === 'string' ? (
          <Text variant="small" tone="muted">
            {line}
          </Text>
        ) : (
          line
        )}
      </Column>
    </Row>
  );
}

interface ItemRowProps {
  item: Summarised & { id: string };
  detail?: ReactNode;
  onLongPress?(): void;
  children?: ReactNode;
}

export function ItemRow({ item, detail, onLongPress, children }: ItemRowProps) {
  return (
    <Card>
      <Row wrap justify="flex-end">
        <Tappable
          style={styles.summary}
          onPress={() => router.push(`/items/${item.id}`)}
          onLongPress={onLongPress}
        >
          <ItemSummary item={item} detail={detail} />
        </Tappable>
        {children}
      </Row>
    </Card>
  );
}

// A long tag goes below rather than squeeze the title.
const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: 170 } });
