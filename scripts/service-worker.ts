import { join } from 'node:path';
import { DAY, SECOND } from '@puzzle-swap/domain/core';
import { generateSW } from 'workbox-build';

/** Lets the web app in `folder` open without a network, with the photos that it has shown. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'manifest.json', '*.{ico,png}', '**/*.{js,ttf}'],
    // The default leaves out node_modules, which is where the fonts come from.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: 'index.html',
    swDest: join(folder, 'service-worker.js'),
    // One file, with nothing to fetch from Workbox's CDN.
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    runtimeCaching: [
      {
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/photos/'),
        handler: 'CacheFirst',
        options: {
          cacheName: 'photos',
          expiration: {
            maxEntries: 1000,
            maxAgeSeconds: (30 * DAY) / SECOND,
            purgeOnQuotaError: true,
          },
          // The path names the photo. The query is only a signature, which changes every hour.
          plugins: [{ cacheKeyWillBeUsed: async ({ request }) => request.url.replace(/\?.*/, '') }],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
