import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../phone/state';
import { launch, quit, useServer } from './app';
import { market } from './market';
import { eventually, heading, press, sees } from './user';

const NOT_MADE = /No passkey was made/;
const NOT_USED = /No passkey was used/;
const REFUSED = /This passkey does not work here/;
const OTHER_CERTIFICATE = Array(32).fill('0B').join(':');
const MAY_OPEN_LINKS = 'delegate_permission/common.handle_all_urls';
const MAY_SIGN_IN = 'delegate_permission/common.get_login_creds';

const statement = (relation, certificate) => ({
  relation,
  target: {
    namespace: 'android_app',
    package_name: 'org.example.junkmarket',
    sha256_cert_fingerprints: [certificate],
  },
});

/** Both apps may open links, and those of `systems` may use passkeys. */
function publishFor(...systems) {
  const apps = ['TEAM.org.example.junkmarket'];
  const relation = systems.includes('android') ? [MAY_OPEN_LINKS, MAY_SIGN_IN] : [MAY_OPEN_LINKS];
  return market.publishWellKnown({
    'apple-app-site-association': {
      applinks: { details: [{ appIDs: apps }] },
      webcredentials: systems.includes('ios') ? { apps } : undefined,
    },
    'assetlinks.json': [
      statement(relation, phone.passkeys.appCertificate),
      statement([MAY_OPEN_LINKS], OTHER_CERTIFICATE),
    ],
  });
}

async function openDevices() {
  const { code, userId } = await market.addMember('Malee');
  await launch(`junkmarket://join#${code}`);
  await press('Sign in');
  await heading('My requests');
  await quit();
  await launch('junkmarket://devices');
  await sees('This device');
  return userId;
}

/** Waits for the phone's sheet, so that the last try's message is not taken for this one's. */
async function pressAndAnswer(button, outcome = 'unlocks') {
  Object.assign(phone.passkeys, { outcome, timesAsked: 0 });
  await press(button);
  await eventually(() => expect(phone.passkeys.timesAsked).toBe(1));
}

async function signOutToOtherWays() {
  await quit();
  await launch();
  await press('Profile', 'tab');
  await press('Sign out');
  await sees(/you will need your other device or your passkey|only way in/);
  await press('Sign out');
  await press('I have an account or a card');
  await sees('Next');
}

beforeAll(async () => useServer(await market.realServiceWithApps()));
afterAll(async () => useServer((await market.about()).url));

test('a passkey is added, and gets back in after signing out', async () => {
  await publishFor(Platform.OS);
  const userId = await openDevices();
  for (const outcome of ['cancels', 'has-no-lock']) {
    await pressAndAnswer('Add a passkey', outcome);
    await sees(NOT_MADE);
  }
  await pressAndAnswer('Add a passkey');
  await eventually(async () => expect(await market.passkeysOf(userId)).toHaveLength(1));
  await eventually(() => expect(screen.queryByText(NOT_MADE)).toBeNull());
  await pressAndAnswer('Add a passkey');
  await sees(NOT_MADE);
  expect(await market.passkeysOf(userId)).toEqual([phone.passkeys.held[0].id]);

  await signOutToOtherWays();
  await pressAndAnswer('Use a passkey', 'cancels');
  await sees(NOT_USED);
  await pressAndAnswer('Use a passkey');
  await heading('My requests');
  expect(await market.devicesOf(userId)).toHaveLength(1);
});

test.each([
  [
    'the market names only the other app',
    () => publishFor(Platform.select({ ios: 'android', android: 'ios' })),
  ],
  [
    'the phone is too old',
    () => publishFor(Platform.OS).then(() => (phone.passkeys.supported = false)),
  ],
])('no passkey is offered when %s', async (_, arrange) => {
  await arrange();
  await openDevices();
  expect(screen.queryByText('Add a passkey')).toBeNull();
  await signOutToOtherWays();
  expect(screen.queryByText('Use a passkey')).toBeNull();
});

if (Platform.OS === 'android') {
  test('an app whose certificate may only open links can neither add a passkey nor use one', async () => {
    await publishFor('android');
    const { appCertificate } = phone.passkeys;
    const userId = await openDevices();
    phone.passkeys.appCertificate = OTHER_CERTIFICATE;
    await pressAndAnswer('Add a passkey');
    await sees(REFUSED);
    expect(await market.passkeysOf(userId)).toEqual([]);
    phone.passkeys.appCertificate = appCertificate;
    await pressAndAnswer('Add a passkey');
    await eventually(async () => expect(await market.passkeysOf(userId)).toHaveLength(1));

    await signOutToOtherWays();
    phone.passkeys.appCertificate = OTHER_CERTIFICATE;
    await pressAndAnswer('Use a passkey');
    await sees(REFUSED);
    phone.passkeys.appCertificate = appCertificate;
    await pressAndAnswer('Use a passkey');
    await heading('My requests');
  });
}
