// The part of the service worker that shows a push and answers a tap on it.

/** How long an open page has to say that it took a tap. */
const PAGE_PATIENCE_MS = 2000;

// Every push must show a notification, or the browser ends the subscription.
async function show({ id, tag, title, body, icon, data }) {
  const earlier = await self.registration.getNotifications({ tag });
  // The server may send one push twice, and the second must not ring again.
  const renotify = !earlier.some((shown) => shown.data.id === id);
  const options = { body, icon, tag, renotify, dir: 'auto', data: { id, about: data } };
  await self.registration.showNotification(title, options);
}

/** False if the page is not the app at work, such as the sign-in screen or a second window. */
function handTo(page, data) {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(true);
    setTimeout(resolve, PAGE_PATIENCE_MS, false);
    page.postMessage({ type: 'PUSH_TAPPED', data }, [port2]);
  });
}

// An open page goes to the screen itself, since loading it anew would lose what is being typed.
async function open(data) {
  const link = `/open/${data.requestId ?? '~'}?event=${data.type}`;
  // The most recently used comes first.
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page) return self.clients.openWindow(link);
  // Focus comes first, since it wakes a page that the browser has frozen.
  await page.focus();
  if (!(await handTo(page, data))) await page.navigate(link);
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data.about));
});
