import type { Item } from '@puzzle-swap/domain/items';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

interface FactsProps {
  item: Omit<Item, 'photos'>;
}

function Homes({ item: { homes, foundComplete } }: FactsProps) {
  const { t } = useTranslation();
  const parts = [t('imports.homes', { count: homes })];
  if (foundComplete > 0) parts.push(t('imports.foundComplete', { count: foundComplete }));
  return (
    <Row>
      <Icon glyph={Route} size={18} tone="muted" />
      <Text variant="small" tone="muted">
        {parts.join(' · ')}
      </Text>
    </Row>
  );
}

/** The optional details that the owner gave, and how far this copy has travelled. */
export function ItemFacts({ item }: FactsProps) {
  const { t } = useTranslation();
  const { brand, setNumber, barcode, gameLanguage, delivery } = item;
  const values = {
    brand,
    setNumber,
    barcode,
    gameLanguage: gameLanguage && t(`imports.details.languages.${gameLanguage}`),
    delivery: delivery && t(`imports.details.deliveries.${delivery}`),
  };
  const given = (Object.keys(values) as (keyof typeof values)[]).filter((name) => values[name]);
  const home = (['smokeFree', 'petFree'] as const).filter((name) => item[name]);
  return (
    <>
      {home.length > 0 && (
        <Row wrap>
          {home.map((name) => (
            <Tag key={name} label={t(`imports.details.${name}`)} />
          ))}
        </Row>
      )}
      {given.length > 0 && (
        <Column gap="xs">
          {given.map((name) => (
            <Row key={name} wrap justify="space-between">
              <Text variant="small" tone="muted">
                {t(`imports.details.${name}`)}
              </Text>
              <Text variant="label" selectable>
                {values[name]}
              </Text>
            </Row>
          ))}
        </Column>
      )}
      {item.homes > 1 && <Homes item={item} />}
    </>
  );
}
