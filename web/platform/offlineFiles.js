// Caches this build's own files, so that the client also loads without a network.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Asset } from 'expo-asset';

const ASSET_MODULES = [
  ...Object.values(MaterialCommunityIcons.font),
  require('../../assets/logo.png'),
];

/** Replaces the cached files and starts the service worker. On failure the previous files stay. */
export async function cacheOfflineFiles() {
  const elements = [
    ...document.querySelectorAll('script[src], link[rel=stylesheet], link[rel=icon]'),
  ];
  const urls = [
    '/',
    ...elements.map((element) => element.src ?? element.href),
    ...ASSET_MODULES.map((module) => Asset.fromModule(module).uri),
  ].map((url) => new URL(url, window.location.origin).href);

  const cache = await caches.open('toran');
  // Atomic, so the cached page never names a script that is not cached.
  await cache.addAll(urls);
  for (const request of await cache.keys()) {
    if (!urls.includes(request.url)) await cache.delete(request);
  }
  await navigator.serviceWorker.register('/service-worker.js');
}
