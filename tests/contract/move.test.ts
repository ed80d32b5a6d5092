import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { openAppServices } from '../../apps/server/src/store/app-services';
import { type MoveProgress, moveInstallation } from '../../apps/server/src/store/move';
import { startGateway } from '../support/gateway';
import { doc, openEmbedded, scratchFolder, signIn, startIssuer } from './harness';

const photo = () => ({ contentType: 'image/jpeg', data: randomBytes(30_000) });
const FILES = { full: photo(), thumb: photo() };
const quietly = () => {};

async function start() {
  const issuer = await startIssuer();
  const gateway = await startGateway([issuer.provider]);
  const { store: source, engine, close } = openEmbedded(scratchFolder());
  onTestFinished(async () => void (await Promise.all([close(), gateway.close(), issuer.close()])));
  const { store: target } = openAppServices({ ...gateway.connection, secureCookies: false });

  await source.putNewer([
    doc('installation', [], { epoch: 'old', currency: 'THB' }),
    doc('account', [], { grants: [{ userId: 'ann', channels: ['user.ann'] }] }),
    ...Array.from({ length: 230 }, (_, n) => doc(`deal:${n}`, ['month.1'], { text: `é${n}` })),
  ]);
  await source.createWithAttachments(doc('photo:a:b', ['user.ann']), FILES);
  return {
    source,
    target,
    move: (report: (progress: MoveProgress) => void = quietly) =>
      moveInstallation(engine, target, report),
    signIn: (userId: string) => signIn(gateway.connection.url, issuer, userId),
  };
}

function interrupt(): never {
  throw new Error('interrupted');
}

test('an interrupted move resumes, and brings documents, photos and grants under a new epoch', async () => {
  const { source, target, move, signIn } = await start();
  await expect(move(interrupt)).rejects.toThrow('interrupted');
  expect(await target.get('installation')).toBeUndefined();

  const progress: string[] = [];
  const counts = await move(({ stage, done, total }) => progress.push(`${stage} ${done}/${total}`));
  expect(progress).toEqual(['copying 232/232', 'verifying 200/232', 'verifying 232/232']);
  expect(counts).toEqual({ documents: 232, attachments: 2 });
  expect(await target.get('installation')).toMatchObject({
    currency: 'THB',
    epoch: expect.not.stringMatching('old'),
  });
  expect(await source.get('installation')).toMatchObject({ epoch: 'old' });

  const { http } = await signIn('ann');
  const thumb = await http.get('/photo:a:b/thumb', { responseType: 'arraybuffer' });
  expect(FILES.thumb.data.equals(thumb.data)).toBe(true);
  await expect(move()).rejects.toThrow(/already holds an installation/);
});

test('a move does not resume once the source has changed', async () => {
  const { source, move } = await start();
  await expect(move(interrupt)).rejects.toThrow('interrupted');
  await source.remove(['deal:1']);
  await expect(move()).rejects.toThrow(/Start again with an empty bucket/);
});

test('a copy that differs fails the move by name, and leaves the target unfinished', async () => {
  const { target, move } = await start();
  await target.putNewer([doc('deal:7', ['month.1'], { text: 'something else' })]);
  await expect(move()).rejects.toThrow('deal:7 is different on App Services.');
  expect(await target.get('installation')).toBeUndefined();
});
