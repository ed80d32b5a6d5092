import { geocode, reverseGeocode, suggest } from '@esri/arcgis-rest-geocoding';
import { ApiKeyManager, ArcGISRequestError } from '@esri/arcgis-rest-request';
import type { Point } from '@junk-market/domain';
import { CALL_TIMEOUT_MS, passed, ServiceError } from '../service';
import { type Geocoder, SUGGESTION_COUNT } from './maps';

const ESRI_GEOCODING = 'https://geocode-api.arcgis.com';

const NO_ADDRESS_THERE = 400;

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
  const fallback = error instanceof ArcGISRequestError ? `error ${error.code}` : 'no usable answer';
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
    suggest({ text, near, language }) {
      const params = { ...biasTo(near), langCode: language, maxSuggestions: SUGGESTION_COUNT };
      return suggest(text, options(params))
        .then(({ suggestions }) =>
          suggestions
            .filter((suggestion) => !suggestion.isCollection)
            .map((suggestion) => ({ text: suggestion.text, key: suggestion.magicKey })),
        )
        .catch(explain);
    },

    find({ text, key, near, language }) {
      const params = { ...biasTo(near), langCode: language, maxLocations: 1, forStorage: true };
      return geocode({ ...options(params), singleLine: text, magicKey: key })
        .then(
          ({ candidates: [best] }) =>
            best && { text: best.address, point: { lat: best.location.y, lng: best.location.x } },
        )
        .catch(explain);
    },

    addressAt({ lat, lng }, language) {
      // As a pair: given an object, the SDK drops a latitude of zero.
      return reverseGeocode([lng, lat], options({ langCode: language, forStorage: true }))
        .then(({ address }): string | undefined => address.Match_addr)
        .catch((error) => (codeOf(error) === NO_ADDRESS_THERE ? undefined : explain(error)));
    },

    async check() {
      await geocoder.find({ text: 'London', language: 'en' });
      return passed('ESRI_API_KEY can search addresses and keep the results.');
    },
  };
  return geocoder;
}
