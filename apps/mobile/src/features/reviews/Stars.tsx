import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Tappable } from '@/ui/Tappable';
import { space } from '@/ui/theme';

const SCALE = [1, 2, 3, 4, 5];

export function Stars({ value }: { value: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" role="img" aria-label={t('reviews.stars', { count: value })}>
      {SCALE.map((count) => (
        <Icon key={count} glyph={Star} size={16} tone="star" filled={count <= value} />
      ))}
    </Row>
  );
}

export function StarsInput({
  value,
  onChange,
}: {
  value: number | null;
  onChange(stars: number): void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('reviews.rating')}>
      {SCALE.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('reviews.stars', { count })}
          style={{ padding: space.xs }}
          onPress={() => onChange(count)}
        >
          <Icon glyph={Star} size={38} tone="star" filled={count <= (value ?? 0)} />
        </Tappable>
      ))}
    </Row>
  );
}
