import { MINUTE } from '@junk-market/domain';
import { describe, expect, it } from 'vitest';
import { isPushEndpoint } from '../../apps/server/src/providers/push/endpoints';
import { addPhone } from '../stand-ins/services';
import { decrypt } from '../stand-ins/web-push';
import { newOperator } from '../support/operator';
import { ADDRESS, newBuyer, newSeller, north, publish, quote, saleAt } from '../support/sale';
import { serverWithServices } from './harness';

const { server, webPush, novu, logText } = await serverWithServices();

async function withBrowser(creating) {
  const person = await creating;
  return Object.assign(person, { token: await webPush.addBrowser(person) });
}

async function eventsAt(token) {
  await server.settle();
  return webPush.pushesTo(token).map(({ payload }) => payload.data.type);
}

const browsersOf = async (person) => (await person.query('myData')).profile.browsers;
const pathOf = (token) => new URL(token).pathname;

it('the stand-in decrypts the worked example of RFC 8291', () => {
  const body =
    'DGv6ra1nlYgDCS1FRnbzlwAAEABBBP4z9KsN6nGRTbVYI_c7VJSPQTBtkgcy27mlmlMoZIIgDll6e3vCYLocInmYWAmS6TlzAC8wEqKK6PBru3jl7A_yl95bQpu6cVPTpK4Mqgkf1CXztLVBSt2Ks3oZwbuwXPXLWyouBWLVWGNWQexSgSxsj_Qulcy4a-fN';
  const keys = {
    privateKey: 'q1dXpw3UpT5VOmu_cf_v6ih07Aems3njxI-JWgLcM94',
    auth: 'BTBZMqHH6r4Tts7J_aSIgg',
  };
  expect(decrypt(Buffer.from(body, 'base64url'), keys)).toBe(
    'When I grow up, I want to be a watermelon',
  );
});

describe('an endpoint', () => {
  it.each([
    ['https://fcm.googleapis.com/fcm/send/a', true],
    ['https://fcm.googleapis.com:443/wp/a', true],
    ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
    ['https://web.push.apple.com/a', true],
    ['https://wns2-par02p.notify.windows.com/w/?token=a', true],
    ['http://fcm.googleapis.com/a', false],
    ['https://fcm.googleapis.com:8443/a', false],
    ['https://fcm.googleapis.com.example.org/a', false],
    ['https://fcm.googleapis.com@example.org/a', false],
    ['https://name@fcm.googleapis.com/a', false],
    ['https://example.org/.push.apple.com', false],
    ['https://notpush.apple.com/a', false],
    ['https://localhost/a', false],
    ['fcm.googleapis.com', false],
  ])('%s is allowed: %s', (endpoint, allowed) => {
    expect(isPushEndpoint(endpoint)).toBe(allowed);
  });

  // Novu's stand-in plays the server that must not be called.
  it('elsewhere is refused when saved, dropped when met, and not reached by a redirect', async () => {
    const seller = await withBrowser(newSeller(server));
    const elsewhere = { ...webPush.subscribe('any'), token: `${novu.url}/elsewhere` };
    await expect(seller.send('addDevice', elsewhere)).rejects.toThrow('unknownPushService');
    await server.market.accounts.update(seller.id, (account) => ({
      ok: true,
      value: { state: { ...account, browsers: [...account.browsers, elsewhere] } },
    }));
    webPush.fail(pathOf(seller.token), { status: 307, headers: { location: elsewhere.token } });
    await saleAt(server, 'quoted', { seller });
    await server.settle();
    expect(logText()).toContain('Web Push: HTTP 307');
    expect(novu.callsTo('/elsewhere')).toEqual([]);
    expect(await browsersOf(seller)).toEqual([seller.token]);
  });
});

describe('a push to a browser', () => {
  it('goes with every inbox entry, in its reader’s language, and holds nothing private', async () => {
    const seller = await withBrowser(newSeller(server));
    const buyer = await withBrowser(newBuyer(server, 'Ravi', { locale: 'es' }));
    const { requestId } = await saleAt(server, 'completed', { seller, buyer });
    for (const person of [seller, buyer]) {
      expect((await eventsAt(person.token)).sort()).toEqual((await person.inbox(requestId)).sort());
    }
    expect(webPush.pushesTo(seller.token)[0]).toMatchObject({
      urgency: 'high',
      payload: {
        title: 'Junk Market',
        body: 'You have a new quote',
        data: { requestId, type: 'quote.new' },
      },
    });
    expect(webPush.pushesTo(buyer.token).map(({ payload }) => payload.body)).toContainEqual(
      expect.stringMatching(/oferta/),
    );
    expect(JSON.stringify(webPush.pushes)).not.toMatch(new RegExp(`${ADDRESS}|Malee|Ravi`));
  });

  it('obeys the switches', async () => {
    const home = north(100);
    const buyers = await Promise.all(
      [1, 2, 3].map(() => withBrowser(newBuyer(server, 'Ravi', { home }))),
    );
    await buyers[1].send('updateProfile', { mutedTopics: ['nearby'] });
    await buyers[2].send('updateProfile', { pushEnabled: false });
    await publish(await newSeller(server), { place: { ...home, addressText: ADDRESS } });
    expect(await Promise.all(buyers.map(({ token }) => eventsAt(token)))).toEqual([
      ['request.nearby'],
      [],
      [],
    ]);
  });

  it('tells an operator of a report, with no request in it', async () => {
    const operator = await withBrowser(newOperator(server));
    const subject = { kind: 'person', userId: operator.id };
    await (await newSeller(server)).send('report', { subject, reason: 'spam' });
    await server.settle();
    expect(webPush.pushesTo(operator.token).map(({ payload }) => payload.data)).toEqual([
      { type: 'operator.report' },
    ]);
  });

  it.each(['Novu', 'one browser'])('comes once to every device while %s fails', async (failing) => {
    const seller = await withBrowser(newSeller(server));
    const other = await webPush.addBrowser(seller);
    await addPhone(seller);
    const counts = async () => [
      (await eventsAt(seller.token)).length,
      (await eventsAt(other)).length,
      novu.callsTo('/trigger').filter(({ params }) => params.to.includes(seller.id)).length,
    ];
    if (failing === 'Novu') novu.fail('/trigger', { status: 503 }, 1);
    else webPush.fail(pathOf(other), { status: 503 }, 1);
    await saleAt(server, 'quoted', { seller });
    expect(await counts()).toEqual([1, failing === 'Novu' ? 1 : 0, 1]);
    await server.advance(MINUTE);
    expect(await counts()).toEqual([1, 1, failing === 'Novu' ? 2 : 1]);
    expect(logText()).not.toContain(pathOf(other));
  });

  it('to 5,000 holds up neither a command nor another push', async () => {
    const seller = await withBrowser(newSeller(server));
    const { keys } = webPush.subscribe('any');
    const crowd = Array.from({ length: 5000 }, (_, n) => ({
      token: `${webPush.url}/push/crowd${n}`,
      keys,
    }));
    const called = () => webPush.calls.filter(({ path }) => path.includes('crowd')).length;
    const sending = server.market.webPush.send(
      { id: 'crowd', data: { type: 'request.nearby' } },
      crowd,
    );
    await saleAt(server, 'quoted', { seller });
    expect(await eventsAt(seller.token)).toEqual(['quote.new']);
    expect(called()).toBeLessThan(5000);
    expect((await sending).gone).toHaveLength(5000);
  }, 120_000);

  it('costs no write when nobody who is told has a device', async () => {
    const [seller, buyer] = [await newSeller(server), await newBuyer(server)];
    const requestId = await publish(seller);
    await server.advance(MINUTE);
    await quote(buyer, requestId);
    const { pending } = await server.market.deals.record(requestId);
    expect(pending.tasks).toEqual([]);
  });
});

describe('a subscription', () => {
  it('is dropped when it is gone, or its key is no key, and the profile shows that', async () => {
    const seller = await withBrowser(newSeller(server));
    const { token, keys } = webPush.subscribe('any');
    await seller.send('addDevice', { token, keys: { ...keys, p256dh: 'B'.repeat(87) } });
    expect((await seller.get(`user:${seller.id}`)).browsers).toHaveLength(2);
    webPush.unsubscribe(seller.token);
    await saleAt(server, 'quoted', { seller });
    await server.settle();
    expect((await seller.get(`user:${seller.id}`)).browsers).toEqual([]);
  });

  it('goes at sign-out, to whoever signs in next, and with the account', async () => {
    const [first, second] = [await withBrowser(newSeller(server)), await newSeller(server)];
    const shared = webPush.subscribe('any');
    await first.send('addDevice', shared);
    await second.send('addDevice', shared);
    expect([await browsersOf(first), await browsersOf(second)]).toEqual([
      [first.token],
      [shared.token],
    ]);
    await first.send('removeDevice', { token: first.token });
    await second.send('requestDeletion');
    expect([await browsersOf(first), await browsersOf(second)]).toEqual([[], []]);
  });

  it('takes a test, alone, and says when that fails', async () => {
    const person = await withBrowser(newSeller(server));
    const other = await webPush.addBrowser(person);
    const test = (sender = person) => sender.send('testPush', { token: person.token });
    await test();
    expect([await eventsAt(person.token), await eventsAt(other)]).toEqual([['push.test'], []]);
    await expect(test(await newSeller(server))).rejects.toThrow('deviceNotReached');
    webPush.fail(pathOf(person.token), { status: 503 }, 1);
    await expect(test()).rejects.toThrow('serviceDown');
    webPush.unsubscribe(person.token);
    await expect(test()).rejects.toThrow('deviceNotReached');
  });
});

it('a push carries the market’s name, and to a browser its logo', async () => {
  const { store } = server.market;
  const { _rev, version, ...site } = await store.get('site');
  await store.putNewer([
    { ...site, version: version + 1, name: 'Green Co-op', logoId: 'logo1234' },
  ]);
  const seller = await withBrowser(newSeller(server));
  await addPhone(seller);
  await saleAt(server, 'quoted', { seller });
  await server.settle();
  expect(webPush.pushesTo(seller.token)).toMatchObject([
    { payload: { title: 'Green Co-op', icon: '/icons/icon-192.png?logo=logo1234' } },
  ]);
  expect(novu.pushes.findLast(({ userId }) => userId === seller.id).title).toBe('Green Co-op');
});
