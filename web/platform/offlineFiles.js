// Caches this build's own files, so that the client also loads without a network.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Asset } from 'expo-asset';

const ASSET_MODULES = [
  ...Object.values(MaterialCommunityIcons.font),
  require('../../assets/logo.png'),
];

/** Replaces the cached files and starts the service worker. On failure the previous files stay. */
export async function cacheOfflineFiles() {
  const linkedPaths = [
    ...document.querySelectorAll('script[src], link[rel=stylesheet], link[rel=icon]'),
  ]
    .map((element) => element.getAttribute('src') ?? element.getAttribute('href'))
    // A browser extension can add elements of its own.
    .filter((path) => /^\/(?!\/)/.test(path));
  const [pageUrl, ...fileUrls] = [
    '/',
    ...linkedPaths,
    ...ASSET_MODULES.map((module) => Asset.fromModule(module).uri),
  ].map((path) => new URL(path, window.location.origin).href);

  // A restored tab can run an older build than the server's, whose page names other scripts.
  const pageResponse = await fetch(pageUrl);
  const html = await pageResponse.clone().text();
  if (!linkedPaths.every((path) => html.includes(path))) return;

  const cache = await caches.open('toran');
  // The page is stored last, so it never names a script that is not cached.
  await cache.addAll(fileUrls);
  await cache.put(pageUrl, pageResponse);
  for (const request of await cache.keys()) {
    if (![pageUrl, ...fileUrls].includes(request.url)) await cache.delete(request);
  }
  await navigator.serviceWorker.register('/service-worker.js');
}
