import type { Page } from 'playwright-core';
import type { App } from '../app';

/** One screen in a rich, realistic state. */
export interface Stop {
  name: string;
  /**
   * Gets there by the API and an address, never by words on screen, so that it works in any
   * language. Whoever walks the tour passes an `open` and a `visit` that add their own device.
   */
  reach(app: Pick<App, 'server' | 'open' | 'visit'>): Promise<Page>;
}

export type Tour = readonly Stop[];
