// Imports resolve to the phone's file when types are checked, so a web twin that drifted would
// fail only in a browser. Here each twin must offer all that its phone module does.

type Twin<Phone, Web extends Phone> = Web;

export type Twins = [
  Twin<typeof import('./card/index'), typeof import('./card/index.web')>,
  Twin<typeof import('./date-time-field/input'), typeof import('./date-time-field/input.web')>,
  Twin<typeof import('./files/index'), typeof import('./files/index.web')>,
  Twin<typeof import('./location/index'), typeof import('./location/index.web')>,
  Twin<typeof import('./map/surface'), typeof import('./map/surface.web')>,
  Twin<typeof import('./network'), typeof import('./network.web')>,
  Twin<typeof import('./photos/capture'), typeof import('./photos/capture.web')>,
  Twin<typeof import('./photos/store'), typeof import('./photos/store.web')>,
  Twin<typeof import('../ui/image'), typeof import('../ui/image/index.web')>,
  Twin<typeof import('./push/index'), typeof import('./push/index.web')>,
  Twin<typeof import('./random/fill'), typeof import('./random/fill.web')>,
  Twin<typeof import('./server-url'), typeof import('./server-url.web')>,
  Twin<typeof import('./sign-in/apple'), typeof import('./sign-in/apple.web')>,
  Twin<typeof import('./sign-in/device-name'), typeof import('./sign-in/device-name.web')>,
  Twin<typeof import('./sign-in/passkey'), typeof import('./sign-in/passkey.web')>,
  Twin<typeof import('./sign-in/google'), typeof import('./sign-in/google.web')>,
  Twin<typeof import('./storage/open'), typeof import('./storage/open.web')>,
  Twin<typeof import('./storage/other-windows'), typeof import('./storage/other-windows.web')>,
  Twin<typeof import('./update'), typeof import('./update.web')>,
];
