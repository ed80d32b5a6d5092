import { z } from 'zod';
import { fetchJson, ServiceError } from '../service';
import type { Basemap } from './maps';

const ESRI_STYLES = 'https://basemapstyles-api.arcgis.com';

const source = z.looseObject({ url: z.string().optional(), tiles: z.array(z.string()).optional() });

const style = z.looseObject({
  sources: z.record(z.string(), source),
  glyphs: z.string().optional(),
  sprite: z.string().optional(),
});

const answer = z.union([
  z.object({ error: z.object({ code: z.number() }) }).transform(({ error }) => error.code),
  style,
]);

/** Native MapLibre cannot follow a source's `url`, and sends no key unless the address has it. */
function forMapLibre(original: z.output<typeof style>, key: string): object {
  // Not through URL, which would escape the {z}/{y}/{x} placeholders.
  const signed = (address: string) =>
    /[?&]token=/.test(address)
      ? address
      : `${address}${address.includes('?') ? '&' : '?'}token=${encodeURIComponent(key)}`;
  const sources = Object.entries(original.sources).map(([name, { url, tiles, ...rest }]) => {
    const addresses = tiles ?? [`${url?.split('?')[0]}/tile/{z}/{y}/{x}.pbf`];
    return [name, { ...rest, tiles: addresses.map(signed) }];
  });
  return {
    ...original,
    sources: Object.fromEntries(sources),
    glyphs: original.glyphs && signed(original.glyphs),
    sprite: original.sprite && signed(original.sprite),
  };
}

export function esriBasemap(key: string, styleName: string, url = ESRI_STYLES): Basemap {
  return {
    attribution: 'Powered by Esri',
    async style() {
      const address = new URL(`${url}/arcgis/rest/services/styles/v2/styles/${styleName}`);
      // Local names are the ones on the street signs.
      address.search = new URLSearchParams({ token: key, language: 'local' }).toString();
      const result = await fetchJson('Esri', address, answer);
      if (typeof result !== 'number') return forMapLibre(result, key);
      throw new ServiceError('Esri', `error ${result}; check ESRI_BASEMAP_KEY and ESRI_STYLE`);
    },
  };
}
