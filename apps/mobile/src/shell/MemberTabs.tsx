import { swapsApi } from '@puzzle-swap/domain/swaps';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StandingBanner } from '@/features/members/StandingBanner';
import { useOpenReports } from '@/features/moderation/use-open-reports';
import { useUnreadCount } from '@/features/notifications/use-unread-topic';
import { useApiQuery } from '@/platform/queries';
import { Icon } from '@/ui/Icon';
import { CountBadge } from '@/ui/Tag';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space, useIsWide } from '@/ui/theme';

const TABS = [
  { route: 'index', name: 'table', icon: LayoutGrid },
  { route: 'box', name: 'box', icon: Package },
  { route: 'wishes', name: 'wishes', icon: Heart },
  { route: 'swaps', name: 'swaps', icon: ArrowLeftRight },
  { route: 'profile', name: 'profile', icon: User },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { data: badges } = useApiQuery(swapsApi.badges, {});
  const counts: Record<string, number> = {
    swaps: badges ? badges.incoming + badges.outgoing + badges.past : 0,
    wishes: useUnreadCount('wishes'),
    profile: useOpenReports() + useUnreadCount('decisions'),
  };
  return (
    <View
      role="tablist"
      style={wide ? styles.rail : [styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ route, name, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const tone = selected ? 'brand' : 'muted';
        return (
          <Tappable
            key={route}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            style={wide ? [styles.railTab, selected && styles.selected] : styles.barTab}
          >
            <Icon glyph={icon} size={22} tone={tone} />
            <Text
              variant={wide ? 'strong' : 'caption'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </Text>
            <View style={!wide && styles.badge}>
              <CountBadge count={counts[name] ?? 0} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

export function MemberTabs() {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => (
        <>
          {children}
          <StandingBanner />
        </>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.line,
    borderTopWidth: 1,
  },
  barTab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
  rail: {
    width: 220,
    gap: space.xs,
    padding: space.md,
    paddingTop: space.xl,
    backgroundColor: colors.card,
    borderRightColor: colors.line,
    borderRightWidth: 1,
  },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.brandSoft },
}));
