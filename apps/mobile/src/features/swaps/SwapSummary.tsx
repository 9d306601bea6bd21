import type { Swap, SwapItem, SwapState } from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gift from 'lucide-react-native/icons/gift';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/platform/account';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, radius } from '@/ui/theme';
import { SwapActions } from './SwapActions';
import { deadlineText, nextStep, sidesOf, stateOf } from './sentences';

const STEPS: SwapState[] = ['pending', 'accepted', 'shipped_partial', 'completed'];

interface SideProps {
  label: string;
  items: SwapItem[];
  inCircle: boolean;
  live?: boolean;
}

/** `live` is false when the items' own pages would not open. */
function Side({ label, items, inCircle, live = true }: SideProps) {
  const { t } = useTranslation();
  return (
    <Column fill gap="xs" align="center" style={{ alignSelf: 'flex-start' }}>
      <Text variant="small" tone="muted" centered>
        {label}
      </Text>
      <Row wrap gap="xs" justify="center">
        {items.length === 0 && <Icon glyph={inCircle ? RefreshCw : Gift} size={44} tone="brand" />}
        {items.map((item) => (
          <Tappable
            key={item.id}
            aria-label={item.title}
            disabled={!live}
            onPress={() => router.push(`/items/${item.id}`)}
          >
            <Picture photo={item.photo} side={items.length > 2 ? 44 : 56} />
          </Tappable>
        ))}
      </Row>
      <Text variant="caption" centered numberOfLines={2}>
        {items.map((item) => item.title).join(', ') ||
          t(inCircle ? 'wishes.inCircle' : 'swaps.gift')}
      </Text>
    </Column>
  );
}

export function SwapSummary({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const [styles, me] = [useStyles(), useMe()];
  const { give, get } = sidesOf(swap, me.id);
  const inCircle = swap.circleId !== null;
  const reached = STEPS.indexOf(stateOf({ ...swap, shipped: swap.shippedBy.length > 0 }));
  return (
    <Card>
      <Row gap="xs">
        <Side label={t('swaps.give')} items={give} inCircle={inCircle} />
        <Icon glyph={ArrowLeftRight} />
        <Side
          label={t('swaps.get')}
          items={get}
          inCircle={inCircle}
          live={swap.partner.status === 'active'}
        />
      </Row>
      {reached >= 0 && (
        <Row gap="xs" align="flex-start">
          {STEPS.map((state, step) => (
            <Column key={state} fill gap="xs" aria-current={step === reached && 'step'}>
              <View style={[styles.bar, step <= reached && styles.reached]} />
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                tone={step <= reached ? 'brand' : 'muted'}
              >
                {t(`swaps.states.${state}`)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      <Column gap="none">
        <Text variant="strong">{nextStep(t, swap, me.id)}</Text>
        {swap.deadlineAt && (
          <Text variant="small" tone="muted">
            {deadlineText(t, swap)}
          </Text>
        )}
      </Column>
      <SwapActions swap={swap} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { height: 4, backgroundColor: colors.line, borderRadius: radius.round },
  reached: { backgroundColor: colors.brand },
}));
