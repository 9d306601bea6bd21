import { blocksApi } from '@puzzle-swap/domain/blocks';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/features/members/labels';
import { useErrorText } from '@/i18n/errors';
import { useApiPages } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { PagedList } from '@/ui/PagedList';
import { Avatar } from '@/ui/Picture';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { space } from '@/ui/theme';
import { useBlocking } from './use-blocking';

export function BlockedScreen() {
  const { t } = useTranslation();
  const [errorText, unblock] = [useErrorText(), useBlocking(blocksApi.unblock)];
  const blocked = useApiPages(blocksApi.list, { query: {} });
  return (
    <Screen scroll={false} title={t('blocks.title')}>
      <PagedList
        query={blocked}
        data={blocked.data}
        keyExtractor={(member) => member.id}
        empty={<Empty icon={Ban} message={t('blocks.empty')} />}
        renderItem={({ item }) => (
          <Row
            wrap
            justify="flex-end"
            gap="md"
            style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}
          >
            <Avatar name={nameOf(t, item)} url={item.avatarUrl} />
            <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
              <Text variant="strong">{nameOf(t, item)}</Text>
            </Column>
            <Button
              pill
              kind="soft"
              label={t('blocks.unblock')}
              onPress={() =>
                unblock.mutate(item.id, { onError: (error) => showToast(errorText(error)) })
              }
            />
          </Row>
        )}
      />
    </Screen>
  );
}
