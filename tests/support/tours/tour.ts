import type { Page } from 'playwright-core';
import { type App, button } from '../app';

/** One screen in a rich, realistic state. */
export interface Stop {
  name: string;
  /** Gets there in English. Whoever walks the tour then changes the open page's settings. */
  reach(app: Pick<App, 'server' | 'open' | 'visit'>): Promise<Page>;
}

export type Tour = readonly Stop[];

/** The stop `from`, after a press of the button that opens a dialog. */
export function dialogAt(from: Stop, opener: string | RegExp): Stop {
  return {
    name: `${from.name}-dialog`,
    async reach(app) {
      const page = await from.reach(app);
      await button(page, opener).first().click();
      await page.getByRole('dialog').waitFor();
      return page;
    },
  };
}
