import { afterAll, afterEach } from 'vitest';
import { startServices } from '../stand-ins/services';
import { startTestServer } from '../support/server';

/** The real server on all the stand-ins, for one test file. Faults are mended after each test. */
export async function serverWithServices() {
  const services = await startServices();
  const server = await startTestServer({ env: services.env });
  await services.connect(server);
  afterEach(async () => {
    for (const standIn of [services.stripe, services.novu, services.webPush, services.esri])
      standIn.mend();
    await server.settle();
  });
  afterAll(() => server.close().then(services.close));
  return { ...services, server, logText: () => JSON.stringify(server.logs) };
}
