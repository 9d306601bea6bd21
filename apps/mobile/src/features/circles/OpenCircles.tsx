import { circlesApi } from '@puzzle-swap/domain/circles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/platform/queries';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { circleStatus } from './sentences';

export function OpenCircles() {
  const { t } = useTranslation();
  const circles = useApiQuery(circlesApi.open, {}).data?.items ?? [];
  if (circles.length === 0) return null;
  return (
    <Column gap="sm" style={{ marginBottom: space.lg }}>
      <Text variant="heading">{t('wishes.yourCircles')}</Text>
      {circles.map((circle) => (
        <Card key={circle.id} onPress={() => router.push(`/circles/${circle.id}`)}>
          <Row wrap>
            {circle.legs.map(({ item }) => (
              <Picture key={item.id} photo={item.photo} label={item.title} side={52} />
            ))}
          </Row>
          <Text
            variant="strong"
            tone={circle.allowedActions.includes('agree') ? 'attention' : 'ink'}
          >
            {circleStatus(t, circle)}
          </Text>
        </Card>
      ))}
    </Column>
  );
}
