import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportMapping,
  type ImportPreview,
} from '@puzzle-swap/domain/imports';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SingleChoice } from '@/ui/Choices';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Tag } from '@/ui/Tag';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

export interface CorrectionProps {
  preview: ImportPreview;
  onCorrect(changes: Partial<ImportMapping>): void;
}

const CHOICES = ['none', ...IMPORT_FIELDS] as const;
// An export has dozens of columns, most of them of no use here.
const ALL_SHOWN_UP_TO = 8;

/** What each column of the file was taken for. Pressing one changes that. */
export function Columns({ preview: { columns, mapping }, onCorrect }: CorrectionProps) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const [open, setOpen] = useState<number>();
  const all = columns.map(({ heading, example }, at) => ({
    at,
    example,
    name: heading || t('imports.column', { number: at + 1 }),
    field: mapping.fields[at] ?? null,
  }));
  const showsAll = expanded || all.length <= ALL_SHOWN_UP_TO;
  const shown = all.filter(({ field }) => field || showsAll);
  const opened = open === undefined ? undefined : all[open];

  function assign(chosen: ImportField | null): void {
    // A field comes from one column, so the one that had it gives it up.
    const others = mapping.fields.map((field) => (field === chosen ? null : field));
    onCorrect({ fields: others.map((field, at) => (at === open ? chosen : field)) });
    setOpen(undefined);
  }

  return (
    <Column gap="sm">
      <Text variant="heading">{t('imports.columns')}</Text>
      <Card>
        {shown.map(({ at, name, example, field }) => (
          <Tappable key={at} onPress={() => setOpen(at)}>
            <Row style={{ minHeight: 44 }}>
              <Row fill wrap gap="xs">
                <Column gap="none" style={{ flexGrow: 1, flexBasis: 110 }}>
                  <Text variant="label">{name}</Text>
                  {example ? (
                    <Text variant="small" tone="muted" numberOfLines={1}>
                      {example}
                    </Text>
                  ) : null}
                </Column>
                <Tag
                  kind={field ? 'brand' : 'neutral'}
                  label={t(`imports.fields.${field ?? 'none'}`)}
                />
              </Row>
              <Icon glyph={ChevronRight} size={18} tone="muted" />
            </Row>
          </Tappable>
        ))}
        {shown.length < all.length && (
          <Button
            kind="plain"
            label={t('imports.otherColumns', { count: all.length - shown.length })}
            onPress={() => setExpanded(true)}
          />
        )}
      </Card>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpen(undefined)}>
          <SingleChoice
            label={t('imports.columnHolds')}
            options={CHOICES.map((value) => ({ value, label: t(`imports.fields.${value}`) }))}
            value={opened.field ?? 'none'}
            onChange={(value) => assign(value === 'none' ? null : value)}
          />
        </Sheet>
      )}
    </Column>
  );
}
