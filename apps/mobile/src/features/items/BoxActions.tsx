import { itemsApi } from '@puzzle-swap/domain/items';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/features/imports/ExportButton';
import { useApiQuery } from '@/platform/queries';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/Sheet';
import { makeStyles, space } from '@/ui/theme';

export function BoxActions({ isEmpty, onSelect }: { isEmpty: boolean; onSelect(): void }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function select(): void {
    setOpen(false);
    onSelect();
  }

  return (
    <>
      <Button
        pill
        kind="soft"
        icon={Upload}
        label={t('items.import')}
        onPress={() => router.push('/import')}
      />
      {!isEmpty && (
        <IconButton icon={Ellipsis} label={t('items.more')} onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={t('items.boxTitle')} onClose={() => setOpen(false)}>
          <Card flush>
            <MenuRow
              icon={ListChecks}
              label={t('items.select')}
              detail={t('items.selectHint')}
              onPress={select}
            />
          </Card>
          <ExportButton />
        </Sheet>
      )}
    </>
  );
}

export function DraftsNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useApiQuery(itemsApi.drafts, { query: {} }).data?.total;
  if (!count) return null;
  return (
    <Card flush style={styles.notice}>
      <MenuRow
        icon={Camera}
        label={t('items.finishDrafts', { count })}
        detail={t('items.finishDraftsHint')}
        onPress={() => router.push('/drafts')}
      />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: { marginTop: space.sm, backgroundColor: colors.brandSoft, borderColor: colors.brandSoft },
}));
