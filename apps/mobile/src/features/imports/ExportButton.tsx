import { importsApi } from '@puzzle-swap/domain/imports';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { useErrorText } from '@/i18n/errors';
import { sendAsMember } from '@/platform/api';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';
import { saveFile } from './save-file';

export function ExportButton() {
  const { t } = useTranslation();
  const [language, errorText] = [useLanguage(), useErrorText()];
  const download = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const response = await sendAsMember(importsApi.exportBox, { query: { language } });
      await saveFile(t('imports.exportName'), await response.blob());
    },
    onError: (error) => showToast(errorText(error)),
  });
  return (
    <Button
      kind="plain"
      icon={Download}
      label={t('imports.export')}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
