import { geocode, reverseGeocode, suggest } from '@esri/arcgis-rest-geocoding';
import { ApiKeyManager, ArcGISRequestError } from '@esri/arcgis-rest-request';
import type { Point } from '@junk-market/domain';
import { CALL_TIMEOUT_MS, passed, ServiceError } from '../service';
import { type Geocoder, SUGGESTION_COUNT } from './maps';

const ESRI_GEOCODING = 'https://geocode-api.arcgis.com';

const REFUSALS: Record<number, string> = {
  403: 'ESRI_API_KEY lacks the privilege "Geocode (stored)"',
  498: 'ESRI_API_KEY is wrong or has expired',
  499: 'ESRI_API_KEY was not accepted',
};

/** Esri's errors come inside an HTTP 200, with a code of their own. */
function codeOf(error: unknown): number | undefined {
  return error instanceof ArcGISRequestError ? error.response?.error?.code : undefined;
}

/** The SDK's errors carry the request, key and address included, so they stop here. */
function explain(error: Error): never {
  const fallback = error instanceof ArcGISRequestError ? `error ${error.code}` : 'no answer';
  throw new ServiceError('Esri', REFUSALS[codeOf(error) ?? 0] ?? fallback);
}

function biasTo(near: Point | undefined): { location?: string } {
  return near ? { location: `${near.lng},${near.lat}` } : {};
}

export function esriGeocoder(key: string, url = ESRI_GEOCODING): Geocoder {
  const authentication = ApiKeyManager.fromKey(key);

  function options(params: Record<string, unknown>) {
    return {
      endpoint: `${url}/arcgis/rest/services/World/GeocodeServer`,
      authentication,
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
      params,
    };
  }

  // What `find` and `addressAt` return is saved with a request, which Esri bills as `forStorage`.
  const geocoder: Geocoder = {
    async suggest({ text, near, language }) {
      const params = { ...biasTo(near), langCode: language, maxSuggestions: SUGGESTION_COUNT };
      const { suggestions } = await suggest(text, options(params)).catch(explain);
      return suggestions
        .filter((suggestion) => !suggestion.isCollection)
        .map((suggestion) => ({ text: suggestion.text, key: suggestion.magicKey }));
    },

    async find({ text, key, near, language }) {
      const params = { ...biasTo(near), langCode: language, maxLocations: 1, forStorage: true };
      const request = { ...options(params), singleLine: text, magicKey: key };
      const [best] = (await geocode(request).catch(explain)).candidates;
      return best && { text: best.address, point: { lat: best.location.y, lng: best.location.x } };
    },

    async addressAt({ lat, lng }, language) {
      // As a pair: given an object, the SDK drops a latitude of zero.
      const request = options({ langCode: language, forStorage: true });
      const found = await reverseGeocode([lng, lat], request).catch((error) =>
        codeOf(error) === 400 ? undefined : explain(error),
      );
      return found?.address.Match_addr || undefined;
    },

    async check() {
      await geocoder.find({ text: 'London', language: 'en' });
      return passed('ESRI_API_KEY can search addresses and keep the results.');
    },
  };
  return geocoder;
}
