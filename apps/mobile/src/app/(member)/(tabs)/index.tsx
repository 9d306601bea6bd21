import { itemsApi } from '@puzzle-swap/domain/items';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/platform/queries';
import { Card } from '@/ui/Card';
import { Picture } from '@/ui/Picture';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export default function Table() {
  const { t } = useTranslation();
  const table = useApiPages(itemsApi.table, { query: {} });
  return (
    <Screen root title={t('common.tabs.table')}>
      {table.data?.map((item) => (
        <Card key={item.id}>
          <Picture photo={item.photos[0]} side={120} />
          <Text variant="strong">{item.title}</Text>
        </Card>
      ))}
    </Screen>
  );
}
