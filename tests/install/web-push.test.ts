import { expect, onTestFinished, test } from 'vitest';
import { startWebPush } from '../stand-ins/web-push';
import { newSeller } from '../support/sale';
import { newFolder } from './harness';

test('a restore keeps the keys and the subscriptions, but for one that signed out since', async () => {
  const webPush = await startWebPush();
  onTestFinished(webPush.close);
  const folder = newFolder();
  const server = await folder.start(webPush.env);
  const person = await newSeller(server);
  const [kept, signedOut] = [await webPush.addBrowser(person), await webPush.addBrowser(person)];
  await folder.run(['backup', 'copy']);
  await person.send('removeDevice', { token: signedOut });
  await server.stop();

  expect(await folder.run(['restore', '--replace', 'copy'])).toMatchObject({ code: 0 });
  server.url = (await folder.start(webPush.env)).url;
  await person.signInAgain();
  expect((await person.query('myData')).profile.browsers).toEqual([kept]);
  await person.send('testPush', { token: kept });
  expect(webPush.pushesTo(kept)).toHaveLength(1);
});
