// Answers from the cache that platform/offlineFiles.js fills, when the network cannot.

async function fetchWithFallback(request) {
  try {
    return await fetch(request);
  } catch {
    const cacheKey = request.mode === 'navigate' ? '/' : request;
    return (await caches.match(cacheKey, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).origin === self.location.origin)
    event.respondWith(fetchWithFallback(event.request));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
