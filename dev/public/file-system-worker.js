// Serves the files that dev/browser/file-system.ts stores, so that their URIs load as images.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!event.request.url.startsWith(`${self.location.origin}/app-files/`)) return;
  event.respondWith(
    self.caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
