import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { makeStyles, space, TOUCH_TARGET } from '@/ui/theme';

const useIsOutdated = create(() => false);

async function installServiceWorker(workers: ServiceWorkerContainer): Promise<void> {
  let current = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (current) useIsOutdated.setState(true);
    current = workers.controller;
  });
  const registration = await workers.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
  // A browser looks for a new version only when a page loads, and an installed app stays open.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

// Browsers offer service workers only over HTTPS or on localhost. The app works without one.
if (!__DEV__ && 'serviceWorker' in navigator) {
  installServiceWorker(navigator.serviceWorker).catch(console.warn);
}

/** Leaves the moment of reloading to the member, who may be typing. */
export function UpdateBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOutdated()) return null;
  return (
    <Tappable onPress={() => window.location.reload()} style={styles.banner}>
      <Text variant="label" tone="onBrand" centered>
        {t('phone.newVersion')}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: colors.brand,
  },
}));
