import { HOUR } from '@junk-market/domain';
import type { FastifyPluginAsync } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Market } from '../market';

export const MAP_STYLE_PATH = '/api/map-style';

/** Needs no session: a phone's map sends no cookie, and all that the style holds is public. */
export const mapStyleRoutes: FastifyPluginAsync<{ market: Market }> = async (app, { market }) => {
  const basemap = market.providers.maps?.basemap;
  if (!basemap) return;
  const styles = new LRUCache<string, object>({
    max: 1,
    ttl: HOUR,
    fetchMethod: () => basemap.style(),
  });

  app.get(MAP_STYLE_PATH, async (_request, reply) => {
    const style = await styles.forceFetch('style');
    return reply.header('cache-control', 'public, max-age=3600').send(style);
  });
};
