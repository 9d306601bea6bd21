import { type ItemCard, itemsApi } from '@puzzle-swap/domain/items';
import { SWAP_LIMITS } from '@puzzle-swap/domain/swaps';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import { Field, type FieldProps } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Unloaded } from '@/ui/States';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

interface ItemPickerProps extends FieldProps {
  ownerId: string;
  /** Those that the other side wishes for, which come first. */
  wanted?: ItemCard[];
  value: string[];
  onChange(ids: string[]): void;
}

/** Picks up to three of a member's swappable items. */
export function ItemPicker({ ownerId, wanted = [], value, onChange, ...field }: ItemPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useApiPages(itemsApi.ofMember, { params: { id: ownerId }, query: {} });
  const isWanted = (id: string) => wanted.some((item) => item.id === id);
  const shown = items.data && [...wanted, ...items.data.filter(({ id }) => !isWanted(id))];
  return (
    <Field {...field}>
      {shown?.map(({ id, title, photos }) => {
        const checked = value.includes(id);
        return (
          <Tappable
            key={id}
            role="checkbox"
            aria-checked={checked}
            disabled={!checked && value.length >= SWAP_LIMITS.itemsPerSide}
            style={[styles.option, checked && styles.checked]}
            onPress={() =>
              onChange(checked ? value.filter((other) => other !== id) : [...value, id])
            }
          >
            <Row gap="md">
              <Picture photo={photos[0]} side={48} />
              <Column fill gap="none">
                <Text variant="strong" numberOfLines={2}>
                  {title}
                </Text>
                {isWanted(id) && (
                  <Text variant="label" tone="attention">
                    {t('wishes.wantsThis')}
                  </Text>
                )}
              </Column>
              <CheckMark checked={checked} />
            </Row>
          </Tappable>
        );
      }) ?? <Unloaded query={items} />}
      {items.data?.length === 0 && <Text tone="muted">{t('members.noItems')}</Text>}
      {items.hasNextPage && (
        <Button kind="plain" label={t('members.showMore')} onPress={() => items.fetchNextPage()} />
      )}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    padding: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  checked: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
}));
