import { type Point, pointSchema } from '@junk-market/domain';
import { z } from 'zod';
import { fetchJson, passed } from '../service';
import { type Basemap, type Geocoder, type Place, type PlaceQuery, SUGGESTION_COUNT } from './maps';

/** Photon refuses any other language; `default` gives each place its local name. */
const PHOTON_LANGUAGES = ['en', 'de', 'fr'];

const part = z.string().optional();

const feature = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({
    name: part,
    housenumber: part,
    street: part,
    district: part,
    city: part,
    postcode: part,
  }),
});

const collection = z.object({ features: z.array(feature) });

function toPlace({ geometry, properties }: z.output<typeof feature>): Place {
  const { name, housenumber, street, district, city, postcode } = properties;
  const line = [housenumber, street].filter(Boolean).join(' ');
  const [lng, lat] = geometry.coordinates;
  const parts = new Set([name, line, district, city, postcode].filter(Boolean));
  return { text: [...parts].join(', '), point: { lat, lng } };
}

function coordinates(point: Point | undefined): Record<string, string> {
  return point ? { lat: String(point.lat), lon: String(point.lng) } : {};
}

export function photonGeocoder(url: string): Geocoder {
  async function ask(path: string, language: string | undefined, params: Record<string, string>) {
    const lang = PHOTON_LANGUAGES.find((known) => known === language) ?? 'default';
    const address = new URL(`${url}${path}?${new URLSearchParams({ ...params, lang })}`);
    const { features } = await fetchJson('Photon', address, collection);
    return features.map(toPlace).filter((place) => place.text);
  }

  function search({ text, near, language }: PlaceQuery): Promise<Place[]> {
    return ask('/api', language, { q: text, limit: `${SUGGESTION_COUNT}`, ...coordinates(near) });
  }

  return {
    // Photon's suggestions come with their points, so the key is the point and picking is free.
    suggest: async (query) =>
      (await search(query)).map(({ text, point }) => ({ text, key: `${point.lat},${point.lng}` })),
    async find(query) {
      const [lat, lng] = query.key?.split(',').map(Number) ?? [];
      const picked = pointSchema.safeParse({ lat, lng }).data;
      return picked ? { text: query.text, point: picked } : (await search(query))[0];
    },
    addressAt: async (point, language) =>
      (await ask('/reverse', language, coordinates(point)))[0]?.text,
    async check() {
      await search({ text: 'London', language: 'en' });
      return passed('Photon answers address searches.');
    },
  };
}

export function openBasemap(styleUrl: string): Basemap {
  return {
    attribution: '© OpenStreetMap contributors',
    style: () =>
      fetchJson('Map style', new URL(styleUrl), z.looseObject({ version: z.literal(8) })),
  };
}
