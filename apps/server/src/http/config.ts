import type { ServerConfig } from '@junk-market/domain';
import type { FastifyPluginAsync } from 'fastify';
import { INSTALLATION_ID, type Installation, readSite } from '../installation';
import type { Market } from '../market';

interface Options {
  market: Market;
  installation: Installation;
  databaseUrl: string | undefined;
}

export const configRoutes: FastifyPluginAsync<Options> = async (
  app,
  { market, installation, databaseUrl },
) => {
  const { settings, store, providers } = market;

  app.get('/api/config', async (_request, reply): Promise<ServerConfig> => {
    const { contact, privacyNotice } = await readSite(store);
    reply.header('cache-control', 'no-store');
    return {
      tryOut: installation.tryOut,
      currency: installation.currency,
      epoch: installation.epoch,
      databaseUrl,
      mapCentre: settings.MAP_CENTRE,
      addressSearch: providers.maps !== undefined,
      push: providers.push !== undefined,
      apple: settings.APPLE_CLIENT_ID !== undefined,
      operator: { contact, privacyNotice },
      now: market.now(),
    };
  });

  app.get('/healthz', async () => ({ ok: (await store.get(INSTALLATION_ID)) !== undefined }));
};
