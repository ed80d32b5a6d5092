/** Long enough that keeping a copy does not compete with the first screen for a slow line. */
const DELAY_MS = 4000;

const loadedScripts = () =>
  performance
    .getEntriesByType('resource')
    .map(({ name }) => name)
    .filter((url) => url.startsWith(`${location.origin}/_expo/`));

async function registerServiceWorker(): Promise<void> {
  await navigator.serviceWorker.register('/sw.js');
  const { active } = await navigator.serviceWorker.ready;
  // A language or the map may have been loaded before the worker was there to see it.
  active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache: loadedScripts() } });
}

if (!__DEV__ && 'serviceWorker' in navigator) {
  // Where a browser refuses, as in a private window, the app simply needs the network to open.
  addEventListener('load', () =>
    setTimeout(() => registerServiceWorker().catch(() => {}), DELAY_MS),
  );
}
