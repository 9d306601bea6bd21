import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/platform/account';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, space } from '@/ui/theme';

/** Says why the member's items are not on the table, and leads to the remedy. */
export function StandingBanner() {
  const { t } = useTranslation();
  const [me, styles] = [useMe(), useStyles()];
  if (!me.mustConfirmEmail && !me.away) return null;
  return (
    <Tappable
      style={styles.banner}
      onPress={() => router.navigate(me.mustConfirmEmail ? '/sign-in-settings' : '/profile')}
    >
      <Text variant="label" tone="attention">
        {t(me.mustConfirmEmail ? 'auth.confirmTitle' : 'members.awayNow')}
      </Text>
      <Icon glyph={ChevronRight} size={18} tone="attention" />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.attentionSoft,
  },
}));
