// Web Push in Chromium, which cannot reach a push service here. Subscribing is answered by the
// stand-in, and what that decrypts is handed to the real service worker.
import type { Page } from 'playwright-core';
import { vi } from 'vitest';

/** For a profile that is to get pushes. */
export const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' } as const;

const PATIENCE = { timeout: 20_000 };

// Runs in the page. A string, so that no test transform adds helpers to it.
const PUSH_MANAGER = `
  const held = async () => {
    const subscription = await standInSubscription();
    return subscription && {
      endpoint: subscription.token,
      toJSON: () => ({ keys: subscription.keys }),
      unsubscribe: standInUnsubscribe,
    };
  };
  PushManager.prototype.getSubscription = held;
  PushManager.prototype.subscribe = ({ applicationServerKey }) =>
    standInSubscribe(applicationServerKey).then(held);
  const ask = Notification.requestPermission.bind(Notification);
  Notification.requestPermission = () =>
    navigator.userActivation.isActive ? standInAllow().then(() => ask()) : 'default';
`;

/** Makes a page's profile subscribe at `webPush`, and say yes when asked after a tap. */
export async function connectPushes(page: Page, webPush) {
  const context = page.context();
  const { origin } = new URL(page.url());
  let subscription = null;
  await context.exposeFunction('standInSubscription', () => subscription);
  await context.exposeFunction('standInSubscribe', (serverKey) => {
    subscription ??= webPush.subscribe(serverKey);
  });
  await context.exposeFunction('standInUnsubscribe', () => {
    webPush.unsubscribe(subscription?.token);
    subscription = null;
  });
  await context.exposeFunction('standInAllow', () =>
    context.grantPermissions(['notifications'], { origin }),
  );
  await context.addInitScript(PUSH_MANAGER);
  await page.evaluate(`{${PUSH_MANAGER}}; undefined`);

  const worker = async () =>
    context.serviceWorkers().at(-1) ?? context.waitForEvent('serviceworker');

  /** Through a blank page, since the debugging protocol needs one. */
  async function deliver(payload) {
    const blank = await context.newPage();
    const session = await context.newCDPSession(blank);
    const registered = new Promise((resolve) => {
      session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
        const own = registrations.find(
          ({ scopeURL, isDeleted }) => scopeURL === `${origin}/` && !isDeleted,
        );
        if (own) resolve(own.registrationId);
      });
    });
    await session.send('ServiceWorker.enable');
    const message = { origin, registrationId: await registered, data: JSON.stringify(payload) };
    await session.send('ServiceWorker.deliverPushMessage', message);
    await blank.close();
  }

  async function shown() {
    return (await worker()).evaluate(
      'registration.getNotifications().then((all) => all.map(({ title, body, icon }) => ({ title, body, icon })))',
    );
  }

  return {
    token: () => subscription?.token,
    shown,

    /** Hands on the latest push with these words, and resolves to its notification. */
    async receive(body: string) {
      const { payload } = await vi.waitUntil(
        () => webPush.pushesTo(subscription?.token).findLast((push) => push.payload.body === body),
        PATIENCE,
      );
      // Chromium can forget a notification if it is asked for the list while still showing it.
      const serviceWorker = await worker();
      await serviceWorker.evaluate(`self.showing = new Promise((resolve) => {
        registration.showNotification = (...parts) => {
          delete registration.showNotification;
          const showing = registration.showNotification(...parts);
          resolve(showing);
          return showing;
        };
      }); undefined`);
      await deliver(payload);
      await serviceWorker.evaluate('showing');
      return vi.waitUntil(async () => (await shown()).find((each) => each.body === body), PATIENCE);
    },

    /**
     * Taps a notification, and resolves to the page in front. Only a person's own tap lets a
     * service worker open or focus a window, so those two calls are done for it.
     */
    async tap(body: string): Promise<Page> {
      const link = await (await worker()).evaluate(`(async () => {
        let link, work;
        clients.openWindow = async (url) => { link = url; };
        WindowClient.prototype.focus = async () => {};
        const all = await registration.getNotifications();
        const notification = all.find(({ body }) => body === ${JSON.stringify(body)});
        const event = new NotificationEvent('notificationclick', { notification });
        event.waitUntil = (promise) => { work = promise; };
        dispatchEvent(event);
        await work;
        return link;
      })()`);
      if (!link) return context.pages().at(-1);
      const opened = await context.newPage();
      await opened.goto(new URL(link, origin).href);
      return opened;
    },
  };
}
