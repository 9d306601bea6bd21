import { hasTitleColumn } from '@puzzle-swap/domain/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryOptions, kindOf } from '@/features/items/labels';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Columns, type CorrectionProps } from './Columns';

const FIRST_ROWS = 3;
const MORE_ROWS = 50;

interface RowNote {
  row: number;
  title: string;
  note: string;
}

function RowNotes({ heading, notes }: { heading: string; notes: RowNote[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (notes.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="heading">{heading}</Text>
      <Card>
        {notes.slice(0, shown).map(({ row, title, note }) => (
          <Column key={`${row} ${note}`} gap="none">
            <Text variant="label" numberOfLines={1}>
              {[t('imports.row', { row }), title].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="small" tone="muted">
              {note}
            </Text>
          </Column>
        ))}
        {shown < notes.length && (
          <Button
            kind="plain"
            label={t('imports.more')}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        )}
      </Card>
    </Column>
  );
}

function Summary({ preview }: Pick<CorrectionProps, 'preview'>) {
  const { t } = useTranslation();
  const { itemCount, wishCount, alreadyCount, sample } = preview;
  return (
    <>
      <Row wrap role="status">
        <Tag kind="brand" label={t('imports.items', { count: itemCount })} />
        {wishCount > 0 && <Tag label={t('imports.wishes', { count: wishCount })} />}
        {alreadyCount > 0 && <Tag label={t('imports.already', { count: alreadyCount })} />}
      </Row>
      {sample.length > 0 && (
        <Card>
          {sample.map((item, position) => (
            <Column key={position} gap="none">
              <Text variant="strong" numberOfLines={1}>
                {item.title}
              </Text>
              <Text variant="small" tone="muted">
                {[
                  item.brand,
                  ...kindOf(t, item),
                  item.condition && t(`items.conditions.${item.condition}`),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Column>
          ))}
          {itemCount > sample.length && (
            <Text variant="small" tone="muted">
              {t('imports.andMore', { count: itemCount - sample.length })}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

/** What was understood of a file, and the controls that correct it. */
export function Preview({ preview, onCorrect }: CorrectionProps) {
  const { t } = useTranslation();
  const { mapping, sheets, source } = preview;
  const isUsable = hasTitleColumn(mapping);
  const skipped = preview.skipped.map((row) => ({
    ...row,
    note: t(`imports.reasons.${row.reason}`),
  }));
  const unread = preview.unread.map(({ field, value, ...row }) => ({
    ...row,
    note: t('imports.unreadValue', { field: t(`imports.fields.${field}`), value }),
  }));
  return (
    <>
      <Column gap="none">
        <Text variant="strong">{preview.fileName}</Text>
        <Text variant="small" tone="muted">
          {t(`imports.sources.${source}`)}
        </Text>
      </Column>
      {isUsable ? (
        <Summary preview={preview} />
      ) : (
        <ErrorText>{t('imports.errors.import_needs_title')}</ErrorText>
      )}
      {isUsable && (
        <RowNotes heading={t('imports.skipped', { count: skipped.length })} notes={skipped} />
      )}
      <RowNotes heading={t('imports.unread')} notes={unread} />
      {sheets.length > 1 && (
        <SingleChoice
          label={t('imports.sheet')}
          options={sheets.map((label, at) => ({ value: String(at), label }))}
          value={String(mapping.sheet)}
          onChange={(sheet) => onCorrect({ sheet: Number(sheet) })}
        />
      )}
      <SingleChoice
        label={t(mapping.fields.includes('category') ? 'imports.otherRows' : 'items.category')}
        options={categoryOptions(t)}
        value={mapping.category}
        onChange={(category) => onCorrect({ category })}
      />
      <Columns preview={preview} onCorrect={onCorrect} />
      {source === 'sheet' && (
        <Row>
          <Chip
            role="checkbox"
            label={t('imports.hasHeadings')}
            checked={mapping.hasHeadings}
            onPress={() => onCorrect({ hasHeadings: !mapping.hasHeadings })}
          />
        </Row>
      )}
    </>
  );
}
