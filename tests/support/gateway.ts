import { ownProvider } from '../../apps/server/src/providers/identity/own';
import type { IdentityProvider } from '../../apps/server/src/store/database';
import { freePort as unusedPort } from './free-port';
import { everydayFaults, startGatewayStandIn } from './gateway-stand-in';

import { createDatabase, hasRealGateway, type TestGateway } from './real-gateway';

export { gatewayEnv, hasRealGateway, type TestGateway } from './real-gateway';

/** An empty database on the real gateway if there is one, or else a stand-in that misbehaves. */
export async function startGateway(identityProviders: IdentityProvider[]): Promise<TestGateway> {
  if (hasRealGateway) return createDatabase(identityProviders);
  const standIn = await startGatewayStandIn(identityProviders);
  Object.assign(standIn.faults, everydayFaults());
  return standIn;
}

/** A gateway must know a try-out provider's address before that server starts. */
export async function freePort(): Promise<string> {
  return String(await unusedPort());
}

/** A gateway that admits whoever signs in at the try-out servers that will listen on `ports`. */
export function startTryOutGateway(ports: string[], others: IdentityProvider[] = []) {
  const tryOut = ports.map((port) => ({
    ...ownProvider(`http://127.0.0.1:${port}`),
    name: port,
  }));
  return startGateway([...tryOut, ...others]);
}
