import { type ADDRESSES, addressesMatching, addressNear } from './addresses';
import { startStandIn } from './stand-in';

const LANGUAGES = ['default', 'en', 'de', 'fr'];

function collection(addresses: typeof ADDRESSES) {
  const features = addresses.map(({ number, street, city, lat, lng }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { type: 'house', housenumber: number, street, city },
  }));
  return { type: 'FeatureCollection', features };
}

/** Photon and OpenFreeMap's style. */
export async function startOpenMaps() {
  const standIn = await startStandIn((app) => {
    app.addHook('preHandler', async ({ call: { params } }, reply) => {
      if (params.lang && !LANGUAGES.includes(params.lang)) {
        return reply.code(400).send({ lang: [{ message: 'Language is not supported.' }] });
      }
    });
    app.get('/api', async ({ call }) => collection(addressesMatching(call.params.q)));
    app.get('/reverse', async ({ call: { params } }) => {
      const near = addressNear(Number(params.lat), Number(params.lon));
      return collection(near ? [near] : []);
    });
    app.get('/styles/liberty', async () => ({ version: 8, sources: {}, layers: [] }));
  });
  const env = {
    MAP_PROVIDER: 'open',
    PHOTON_URL: standIn.url,
    MAP_STYLE_URL: `${standIn.url}/styles/liberty`,
  };
  return { ...standIn, env };
}
