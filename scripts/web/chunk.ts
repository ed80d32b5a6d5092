/** One script of the web app, as apps/mobile/bundling/chunk-report.js describes it. */
export interface Chunk {
  url: string;
  /** The module that it was made for, relative to apps/mobile. */
  origin: string;
  kind: 'start' | 'shared' | 'lazy';
  /** The paths of the modules in it. */
  modules: string[];
  needsShared: boolean;
}
