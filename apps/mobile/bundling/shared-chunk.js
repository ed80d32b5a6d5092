// Expo puts every module that two lazy chunks share into one chunk, and loads it at start.
// The web build turns its script tag into a <meta>, and this `import()` loads it when it is
// first needed, which is after sign-in.
const asyncRequire = require('expo/internal/async-require-module');

let shared = document.querySelector('meta[name="shared-chunk"]');
let loading;

function loadShared() {
  loading ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { src: shared.content });
    script.onload = () => {
      shared = undefined;
      resolve();
    };
    script.onerror = () => {
      loading = undefined;
      reject(new Error(`${script.src} could not be loaded`));
    };
    document.head.append(script);
  });
  return loading;
}

// At start the router imports every layout and drops the promises, which would download all of
// the above. So such a download begins only when something waits for it.
function onDemand(load) {
  // biome-ignore lint/suspicious/noThenProperty: a promise would start the download at once
  return { then: (resolve, reject) => load().then(resolve, reject) };
}

function requireAfterShared(id, paths, name) {
  const load = () => asyncRequire(id, paths, name);
  const path = paths?.[id];
  if (!shared || shared.dataset.needlessFor.split(' ').includes(path)) {
    return path?.includes('/_layout-') ? onDemand(load) : load();
  }
  const afterShared = onDemand(() => {
    // A chunk only defines its modules, so the two can arrive in either order.
    asyncRequire.prefetch(id, paths);
    return loadShared().then(load);
  });
  if (path) return afterShared;
  // A module with no chunk of its own is in the entry, or else in the shared chunk.
  try {
    return load();
  } catch {
    return afterShared;
  }
}

module.exports = Object.assign(requireAfterShared, asyncRequire);
