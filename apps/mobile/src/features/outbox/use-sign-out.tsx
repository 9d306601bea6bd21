import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorage } from '@/platform/account';
import { OUTBOX } from '@/platform/outbox';
import { signOut } from '@/platform/session';
import { DRAFT } from '@/platform/use-remembered';
import { Confirm } from '@/ui/Sheet';

/** Signing out wipes the account from the device, so `ask` warns if anything is unsent. Render `dialog`. */
export function useSignOut() {
  const { t } = useTranslation();
  const storage = useStorage();
  const [unsent, setUnsent] = useState<{ writes: number }>();
  const [isLeaving, setLeaving] = useState(false);

  async function ask(): Promise<void> {
    const [writes, drafts] = [await storage.valuesUnder(OUTBOX), await storage.valuesUnder(DRAFT)];
    if (writes.length + drafts.length === 0) await signOut();
    else setUnsent({ writes: writes.length });
  }

  function confirm(): void {
    setLeaving(true);
    void signOut();
  }

  return {
    ask,
    dialog: unsent && (
      <Confirm
        danger
        title={t('outbox.signOutTitle')}
        message={
          unsent.writes > 0
            ? t('outbox.signOutWrites', { count: unsent.writes })
            : t('outbox.signOutDrafts')
        }
        confirmLabel={t('outbox.signOutAnyway')}
        cancelLabel={t('outbox.staySignedIn')}
        busy={isLeaving}
        onConfirm={confirm}
        onClose={() => setUnsent(undefined)}
      />
    ),
  };
}
