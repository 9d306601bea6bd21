import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import { type Reportable, ReportSheet } from './ReportSheet';

/** For things too small to have a menu: a review, a message. */
export function ReportButton({ target }: { target: Reportable }) {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        tone="muted"
        label={t(`moderation.report.${target.type}`)}
        onPress={() => setReporting(true)}
      />
      {reporting && <ReportSheet target={target} onClose={() => setReporting(false)} />}
    </>
  );
}
