import type { ItemCard } from '@puzzle-swap/domain/items';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { kindOf, whereIs } from './labels';

export const TILE_MARGIN = space.md / 2;

export function ItemTile({ item }: { item: ItemCard }) {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <Card flush style={styles.card} onPress={() => router.push(`/items/${item.id}`)}>
        <Picture photo={item.photos[0]} style={styles.photo} />
        <Column gap="none" style={styles.text}>
          <Text variant="strong" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="small" tone="muted">
            {kindOf(t, item).join(' · ')}
          </Text>
          {item.condition && (
            <Text variant="small" tone="muted">
              {t(`items.conditions.${item.condition}`)}
            </Text>
          )}
          <Row gap="xs">
            <Icon glyph={MapPin} size={14} tone="muted" />
            <Text variant="small" tone="muted">
              {whereIs(t, item)}
            </Text>
          </Row>
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: TILE_MARGIN },
  card: { flexGrow: 1 },
  photo: { aspectRatio: 8 / 7 },
  text: { padding: space.md },
});
