import { looksLikeContactDetails } from '@puzzle-swap/domain/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '@/ui/Sheet';

/** Asks before sending what looks like an e-mail address or a phone number. Render `dialog`. */
export function useContactWarning() {
  const { t } = useTranslation();
  const [held, setHeld] = useState<{ proceed(): void }>();
  const close = () => setHeld(undefined);

  function sendAnyway(): void {
    close();
    held?.proceed();
  }

  return {
    guard: (text: string, proceed: () => void) =>
      looksLikeContactDetails(text) ? setHeld({ proceed }) : proceed(),
    dialog: held && (
      <Confirm
        title={t('chat.contactTitle')}
        message={t('chat.contactText')}
        confirmLabel={t('chat.sendAnyway')}
        cancelLabel={t('common.edit')}
        onConfirm={sendAnyway}
        onClose={close}
      />
    ),
  };
}
