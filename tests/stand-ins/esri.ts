import type { FastifyInstance } from 'fastify';
import { ADDRESSES, addressesMatching, addressNear } from './addresses';
import { type Call, startStandIn } from './stand-in';

const GEOCODING_KEY = 'AAPTgeocoding-standin';
const BASEMAP_KEY = 'AAPTbasemap-standin';
/** May search, but not keep the results. */
export const UNSTORED_KEY = 'AAPTunstored-standin';

const GEOCODER = '/arcgis/rest/services/World/GeocodeServer';
const TILES = '/arcgis/rest/services/World_Basemap_v2/VectorTileServer';
const WGS84 = { wkid: 4326, latestWkid: 4326 };

/** Esri sends its errors with HTTP 200. */
export function esriError(code: number, message: string, details: string[] = []) {
  return { error: { code, message, details } };
}

function tokenError(token: string | undefined, accepted: string[]) {
  if (!token) return esriError(499, 'Token Required');
  return accepted.includes(token) ? undefined : esriError(498, 'Invalid Token');
}

function geocodingRoutes(app: FastifyInstance) {
  function operation(name: string, answer: (params: Call['params']) => object) {
    app.all(`${GEOCODER}/${name}`, async ({ call: { params } }) => {
      if (params.token === UNSTORED_KEY && params.forStorage === 'true') {
        return esriError(403, 'Token is valid but access is denied');
      }
      return tokenError(params.token, [GEOCODING_KEY, UNSTORED_KEY]) ?? answer(params);
    });
  }

  operation('suggest', ({ text }) => ({
    suggestions: [
      ...addressesMatching(text).map((address) => ({
        text: address.text,
        magicKey: btoa(address.text),
        isCollection: false,
      })),
      ...(/market/i.test(text) ? [{ text: 'Market', magicKey: 'kind', isCollection: true }] : []),
    ],
  }));

  operation('findAddressCandidates', ({ singleLine, magicKey }) => {
    const matches = magicKey
      ? ADDRESSES.filter((address) => btoa(address.text) === magicKey)
      : addressesMatching(singleLine);
    const candidates = matches.map(({ text, lat, lng }) => ({
      address: text,
      location: { x: lng, y: lat },
      score: 100,
      attributes: {},
    }));
    return { spatialReference: WGS84, candidates };
  });

  operation('reverseGeocode', ({ location }) => {
    const [lng, lat] = location.split(',').map(Number);
    const near = addressNear(lat, lng);
    if (!near) {
      const detail = 'Unable to find address for the specified location.';
      return esriError(400, 'Cannot perform query. Invalid query parameters.', [detail]);
    }
    return {
      address: { Match_addr: near.text, LongLabel: near.text },
      location: { x: near.lng, y: near.lat, spatialReference: WGS84 },
    };
  });
}

function basemapRoutes(app: FastifyInstance) {
  app.get('/arcgis/rest/services/styles/v2/styles/*', async ({ call, host }) => {
    const server = `http://${host}${TILES}`;
    const esri = {
      type: 'vector',
      url: server,
      tiles: [`${server}/tile/{z}/{y}/{x}.pbf`],
      attribution: 'Stand-in map without streets',
    };
    return (
      tokenError(call.params.token, [BASEMAP_KEY]) ?? {
        version: 8,
        glyphs: `${server}/resources/fonts/{fontstack}/{range}.pbf`,
        sources: { esri },
        layers: [
          { id: 'land', type: 'background', paint: { 'background-color': '#e4e8dc' } },
          { id: 'roads', type: 'line', source: 'esri', 'source-layer': 'Road' },
        ],
      }
    );
  });

  app.get(`${TILES}/tile/*`, async ({ call }, reply) =>
    reply.code(call.params.token === BASEMAP_KEY ? 204 : 403).send(),
  );
}

export async function startEsri() {
  const standIn = await startStandIn((app) => {
    geocodingRoutes(app);
    basemapRoutes(app);
  });
  const env = {
    MAP_PROVIDER: 'esri',
    ESRI_URL: standIn.url,
    ESRI_API_KEY: GEOCODING_KEY,
    ESRI_BASEMAP_KEY: BASEMAP_KEY,
  };
  return { ...standIn, env };
}
