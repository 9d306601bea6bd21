import { isApiError } from '@puzzle-swap/domain/core';
import type { Import } from '@puzzle-swap/domain/imports';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useErrorText, useFieldErrorText } from '@/i18n/errors';
import { useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { Text } from '@/ui/Text';
import { EarlierImports, UndoButton } from './EarlierImports';
import { ExportButton } from './ExportButton';
import { Preview } from './Preview';
import { Progress } from './Progress';
import { useImport } from './use-import';

function Failure({ error }: { error: unknown }) {
  const [errorText, fieldText] = [useErrorText(), useFieldErrorText()];
  if (!error) return null;
  const aboutFile = isApiError(error) && error.fields?.file;
  return <ErrorText>{aboutFile ? fieldText(aboutFile) : errorText(error)}</ErrorText>;
}

function Done({ result, onUndone }: { result: Import; onUndone(): void }) {
  const { t } = useTranslation();
  const { itemCount, wishCount } = result;
  const sentences = [
    itemCount > 0 && t('imports.added', { count: itemCount }),
    wishCount > 0 && t('imports.wished', { count: wishCount }),
  ];
  const footer = (
    <>
      <Button label={t('imports.openBox')} onPress={() => router.dismissTo('/box')} />
      {itemCount > 0 && <UndoButton record={result} onUndone={onUndone} />}
    </>
  );
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <Empty
        icon={PackageCheck}
        message={sentences.filter(Boolean).join(' ') || t('imports.nothingNew')}
      />
    </Screen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preview, done, written, isReading, error, ...actions } = useImport();
  if (done) return <Done result={done} onUndone={actions.startOver} />;

  if (!preview) {
    const footer = (
      <>
        <Failure error={error} />
        <Button
          icon={Upload}
          label={t(isOnline ? 'imports.choose' : 'common.needsNetwork')}
          disabled={!isOnline}
          busy={isReading}
          onPress={actions.choose}
        />
      </>
    );
    return (
      <Screen title={t('imports.title')} footer={footer}>
        <Empty icon={FileSpreadsheet} message={t('imports.intro')}>
          <Text variant="small" tone="muted" centered>
            {t('imports.promise')}
          </Text>
        </Empty>
        <EarlierImports />
        <ExportButton />
      </Screen>
    );
  }

  const { itemCount, wishCount } = preview;
  const footer =
    written === undefined ? (
      <>
        <Failure error={error} />
        {itemCount + wishCount > 0 && (
          <Button
            label={
              itemCount > 0
                ? t('imports.confirm', { count: itemCount })
                : t('imports.confirmWishes', { count: wishCount })
            }
            busy={isReading}
            onPress={actions.confirm}
          />
        )}
        <Button kind="plain" label={t('imports.chooseAnother')} onPress={actions.choose} />
      </>
    ) : (
      <Progress done={written} total={itemCount} />
    );
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <Preview
        preview={preview}
        onCorrect={(changes) => !isReading && written === undefined && actions.correct(changes)}
      />
    </Screen>
  );
}
