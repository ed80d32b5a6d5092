/** Starts the server's build of the app. Undefined on a phone, which gets it from its store. */
export const loadNewBuild: (() => Promise<void>) | undefined = undefined;

/** As `loadNewBuild`, but once for each `reason`, in case the same build comes back. */
export function loadNewBuildOnce(_reason: string): void {}
