import { newId, type Person } from '../support/person';
import { startEsri } from './esri';
import { startNovu } from './novu';
import { startStripe } from './stripe';
import { startWebPush } from './web-push';

/** Stripe, Novu, Web Push and Esri together. Start the server with `env`, then `connect` it. */
export async function startServices() {
  const [stripe, novu, webPush, esri] = await Promise.all([
    startStripe(),
    startNovu(),
    startWebPush(),
    startEsri(),
  ]);
  return {
    stripe,
    novu,
    webPush,
    esri,
    env: { ...stripe.env, ...novu.env, ...webPush.env, ...esri.env },

    /** What an operator does once: adds the webhook and creates the workflows. */
    async connect({ url, market }) {
      stripe.webhooks.url = `${url}/webhooks/stripe`;
      await market.providers.push.setUp();
    },

    /** Takes a seller through Stripe's onboarding. Resolves to their account's id. */
    async onboard(seller: Person) {
      const { url } = await seller.send('startPayouts', { email: 'seller@example.org' });
      await fetch(url, { method: 'POST', redirect: 'manual' });
      await seller.send('checkPayouts');
      return stripe.ledger.accountOf(seller.id).id;
    },

    close: () => Promise.all([stripe.close(), novu.close(), webPush.close(), esri.close()]),
  };
}

/** Gives a person a phone that takes pushes. Resolves to its token. */
export async function addPhone(person: Person, token = `ExponentPushToken[${newId()}]`) {
  await person.send('addDevice', { token });
  return token;
}
