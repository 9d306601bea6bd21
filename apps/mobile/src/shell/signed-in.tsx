import type { ComponentType } from 'react';
import * as exported from './signed-in-screens';

const screens = { ...exported };

/** A route's screen. A phone has them all in one bundle; a browser loads these after signing in. */
export const signedIn = (name: keyof typeof screens): ComponentType => screens[name];

export async function loadSignedInScreens(): Promise<void> {}
