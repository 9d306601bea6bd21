import { type ComponentType, use } from 'react';

type Screens = typeof import('./signed-in-screens');

let screens: Screens | undefined;
let loading: Promise<Screens> | undefined;

// One script for them all. With a script per route, Metro moves whatever two routes share into a
// common one that every visitor downloads.
export function loadSignedInScreens(): Promise<Screens> {
  loading ??= import('./signed-in-screens').then((loaded) => {
    screens = loaded;
    return loaded;
  });
  return loading;
}

export function signedIn(name: keyof Screens): ComponentType {
  return function SignedIn() {
    const Screen = (screens ?? use(loadSignedInScreens()))[name];
    return <Screen />;
  };
}
