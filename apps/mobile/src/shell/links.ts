import { router, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useSession } from '@/platform/session';

/** The link that opened the app, until it has been followed. */
const useLink = create<{ route?: string; turnedAway?: boolean }>(() => ({}));
const forget = () => useLink.setState({}, true);

// What comes before the route in a club's web address, in Expo Go's links and in the app's own.
const BEFORE_ROUTE = /^(https?:\/\/[^/]+(\/app)?|exps?:\/\/[^/]+(\/--)?|puzzleswap:\/\/)\/?/;

/** Notes where a link leads, in case signing in comes first, and returns that route. */
export function receiveLink(url: string): string {
  // A development build is launched by a link of Expo's, which the router reads itself.
  if (!BEFORE_ROUTE.test(url) || url.includes('://expo-development-client')) return url;
  const route = url.replace(BEFORE_ROUTE, '/');
  useLink.setState(route === '/' ? {} : { route }, true);
  return route;
}

if (Platform.OS === 'web') receiveLink(window.location.href);

/** The router turns a guest away from a member's screen. This goes there once they are in. */
export function useLinkAfterSignIn(isMember: boolean): void {
  const { route, turnedAway } = useLink();
  const [pathname, [group]] = [usePathname(), useSegments()];
  // A remembered sign-in may turn out to have expired.
  const isConfirmed = useSession(({ accessToken }) => accessToken !== undefined);

  useEffect(() => {
    if (!route) return;
    const hasArrived = route.split(/[?#]/)[0] === pathname;
    if (group !== '(member)') {
      if (hasArrived) forget();
      else if (!isMember && !turnedAway) useLink.setState({ turnedAway: true });
    } else if (isMember && (turnedAway || isConfirmed)) {
      forget();
      if (turnedAway && !hasArrived) router.push(route);
    }
  }, [route, turnedAway, pathname, group, isMember, isConfirmed]);
}
