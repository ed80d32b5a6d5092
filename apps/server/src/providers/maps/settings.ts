import { z } from 'zod';
import { baseUrl, type PolicySources } from '../service';

export const mapSettings = z.object({
  MAP_PROVIDER: z
    .enum(['esri', 'open', 'none'], 'must be esri, open or none')
    .optional()
    .describe(
      '`esri` (the default with a key), `open` (the default without: OpenFreeMap and Photon) or `none` (no outside call).',
    ),
  ESRI_API_KEY: z
    .string()
    .optional()
    .describe('A key with the geocoding privileges, stored results included. Stays on the server.'),
  ESRI_BASEMAP_KEY: z
    .string()
    .optional()
    .describe('A second key with only the basemap styles privilege. It reaches every device.'),
  ESRI_STYLE: z
    .string()
    .regex(/^[a-z-]+(\/[a-z-]+)+$/, 'must be a style name such as arcgis/streets')
    .default('arcgis/navigation')
    .describe('The Esri basemap style.'),
  ESRI_URL: baseUrl.optional().describe('Replaces Esri’s addresses, for testing.'),
  PHOTON_URL: baseUrl
    .default('https://photon.komoot.io')
    .describe('The address search of the `open` provider.'),
  MAP_STYLE_URL: baseUrl
    .default('https://tiles.openfreemap.org/styles/liberty')
    .describe('The MapLibre style of the `open` provider. Its tiles must have the same origin.'),
});

export type MapSettings = z.output<typeof mapSettings>;

export function mapProvider(settings: MapSettings): 'esri' | 'open' | 'none' {
  return (
    settings.MAP_PROVIDER ?? (settings.ESRI_API_KEY || settings.ESRI_BASEMAP_KEY ? 'esri' : 'open')
  );
}

export function mapProblems(settings: MapSettings): string[] {
  if (mapProvider(settings) !== 'esri') return [];
  const { ESRI_API_KEY, ESRI_BASEMAP_KEY } = settings;
  if (ESRI_API_KEY && ESRI_API_KEY === ESRI_BASEMAP_KEY) {
    return ['ESRI_BASEMAP_KEY: must differ from ESRI_API_KEY, since it reaches every device'];
  }
  return [
    ...(ESRI_API_KEY ? [] : ['ESRI_API_KEY: is needed for Esri’s address search']),
    ...(ESRI_BASEMAP_KEY ? [] : ['ESRI_BASEMAP_KEY: is needed for Esri’s map']),
  ];
}

export function mapSources(settings: MapSettings): PolicySources {
  const origins = {
    esri: [settings.ESRI_URL ?? 'https://*.arcgis.com'],
    open: [new URL(settings.MAP_STYLE_URL).origin],
    none: [],
  }[mapProvider(settings)];
  return { connectSrc: origins, imgSrc: origins };
}
