// Lets the web app open without a connection. It only ever stores the app's own files, never the API's answers.
// The build puts BUILD, with its version and its first files, in front of this text.
const APP = '/app/';
const cacheName = `app-${BUILD.version}`;

self.addEventListener('install', (event) => {
  const requests = BUILD.files.map(
    (file) => new Request(APP + file, { cache: file.includes('/') ? 'default' : 'reload' }),
  );
  event.waitUntil(
    caches
      .open(cacheName)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOld = (names) =>
    Promise.all(names.filter((name) => name !== cacheName).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOld)
      .then(() => self.clients.claim()),
  );
});

async function storedOrFetched(request) {
  const cache = await caches.open(cacheName);
  const stored = await cache.match(request, { ignoreVary: true });
  if (stored) return stored;
  const response = await fetch(request);
  if (response.status === 200) void cache.put(request, response.clone());
  return response;
}

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin || !pathname.startsWith(APP)) return;
  // Every screen is the same page.
  event.respondWith(storedOrFetched(event.request.mode === 'navigate' ? `${APP}index.html` : event.request));
});

self.addEventListener('push', (event) => {
  const { title, body, path } = event.data.json();
  event.waitUntil(self.registration.showNotification(title, { body, tag: path, renotify: true, data: path }));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const address = APP + event.notification.data;
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([open]) => {
      if (!open) return self.clients.openWindow(address);
      // The app moves to the screen itself, so that nothing typed is lost in a reload.
      open.postMessage({ path: event.notification.data });
      return open.focus();
    }),
  );
});
