import { Platform } from 'react-native';
import { changePushToken, setAppState, tapPush } from '../phone/events';
import { phone } from '../phone/state';
import { launch, openAs, quit, signOut } from './app';
import { market } from './market';
import { eventually, heading, press, sees } from './user';

const hasTokens = (person, ...devices) =>
  eventually(async () =>
    expect(await market.pushTokens(person)).toEqual(
      devices.map((id) => `ExponentPushToken[${id}]`),
    ),
  );

const hasChannel = () =>
  eventually(() => expect(phone.push.channels.has('default')).toBe(Platform.OS === 'android'));

test('a seller is asked once there is a request; a changed token replaces the old; sign-out removes it', async () => {
  const { seller } = await market.neighbours();
  await openAs(seller);
  await heading('My requests');
  expect(phone.push.consent.timesAsked).toBe(0);

  await market.publish(seller);
  await hasTokens(seller, 'device-1');
  await hasChannel();
  await changePushToken('device-2');
  await changePushToken('device-3');
  await hasTokens(seller, 'device-3');
  await signOut();
  await hasTokens(seller);
});

test('denied: the inbox still fills, and a later yes in Settings is noticed', async () => {
  const { seller, buyer } = await market.neighbours();
  phone.push.consent.answer = 'denied';
  await openAs(seller);
  await market.saleAt('quoted', { seller, buyer });
  await eventually(() => expect(phone.push.consent.status).toBe('denied'));
  await press(/^Inbox/, 'tab');
  await sees('You have a new quote');
  await hasTokens(seller);

  await setAppState('background');
  phone.push.consent.status = 'granted';
  await setAppState('active');
  await hasTokens(seller, 'device-1');
});

test('a tap on a push opens its screen, from a cold start and while the app runs', async () => {
  const { seller, buyer } = await market.neighbours();
  const requestId = await market.saleAt('accepted', { seller, buyer });
  const pushOf = (type) =>
    eventually(
      async () => (await market.pushesTo(seller)).find(({ data }) => data.type === type).data,
    );
  // As on Android 12 and older, which never ask.
  phone.push.consent.status = 'granted';
  await openAs(seller);
  await hasTokens(seller, 'device-1');
  await hasChannel();
  await quit();

  await market.send(buyer, 'sendMessage', { requestId, text: 'Is the gate open?' });
  await tapPush(await pushOf('message.new'));
  await launch();
  await heading('Chat');
  await sees('Is the gate open?');
  await press('Back');
  await heading('My requests');

  await market.send(buyer, 'startTravel', { requestId });
  await tapPush(await pushOf('job.travelling'));
  await heading('Tracking');
});
