import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import { readSite } from '../installation';
import { ICON_NAMES, type IconName, readIcon } from '../logo';
import type { Market } from '../market';
import { wordsOf } from '../pages/reader';

const ICON_FILES: [file: string, icon: IconName][] = [
  ...ICON_NAMES.map((name): [string, IconName] => [`icons/${name}`, name]),
  ['icons/icon.svg', 'icon-192.png'],
  ['favicon.ico', 'icon-192.png'],
];

/** Puts the market's name and logo in place of the app's own, in the files of the web build. */
export const brandingRoutes: FastifyPluginAsync<{ market: Market; root: string }> = async (
  app,
  { market: { store }, root },
) => {
  for (const [file, name] of ICON_FILES) {
    app.get<{ Querystring: { logo?: string } }>(`/${file}`, async ({ query }, reply) => {
      const site = await readSite(store);
      const icon = await readIcon(store, site, name);
      // A saved receipt and a chat app's preview show it too.
      reply.header('cross-origin-resource-policy', 'cross-origin');
      if (!icon) return reply.sendFile(file);
      const seconds = query.logo === site.logoId ? 31_536_000 : 300;
      return reply
        .type(icon.contentType)
        .header('cache-control', `public, max-age=${seconds}`)
        .send(icon.data);
    });
  }

  app.get('/manifest.webmanifest', async (_request, reply) => {
    const built = JSON.parse(await readFile(join(root, 'manifest.webmanifest'), 'utf8'));
    const { logoId, language = 'en', name = wordsOf(language).appName } = await readSite(store);
    const builtIcons: { src: string; type: string }[] = built.icons;
    const icons = logoId
      ? builtIcons
          .filter(({ type }) => type === 'image/png')
          .map((icon) => ({ ...icon, src: `${icon.src}?logo=${logoId}` }))
      : builtIcons;
    const description = wordsOf(language).tagline;
    reply.type('application/manifest+json').header('cache-control', 'no-cache');
    return JSON.stringify({ ...built, name, short_name: name, description, lang: language, icons });
  });
};
