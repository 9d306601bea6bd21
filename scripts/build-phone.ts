import { globSync } from 'node:fs';
import { resolve } from 'node:path';
import { checkPermissions } from './check-permissions.ts';
import { exportApp } from './expo.ts';

const PLATFORMS = ['ios', 'android'];

await exportApp(PLATFORMS, resolve('dist/phone'));
for (const platform of PLATFORMS) {
  const [bundle] = globSync(`dist/phone/_expo/static/js/${platform}/entry-*.js`);
  if (!bundle) throw new Error(`No ${platform} bundle was made`);
  console.log(bundle);
}

checkPermissions();
console.log('The native projects ask only for the permissions in docs/phone.md.');
