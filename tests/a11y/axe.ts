import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from 'playwright-core';

const SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const ALL_RULES = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'],
  rules: {
    'color-contrast-enhanced': { enabled: true },
    'label-content-name-mismatch': { enabled: true },
  },
};

/** The rules whose answer can change when only the colours do. */
export const COLOUR_RULES = {
  runOnly: ['color-contrast', 'color-contrast-enhanced', 'link-in-text-block'],
};

/** What axe holds against the page, one line for each element. */
export async function axeFaults(page: Page, rules: object = ALL_RULES): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(SOURCE);
  return page.evaluate(async (options) => {
    const brief = { resultTypes: ['violations'], selectors: false, elementRef: true };
    const { violations } = await window.axe.run({ ...options, ...brief });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ element, failureSummary }) => {
        const name = element.ariaLabel ?? element.textContent.slice(0, 60);
        return `${id}: <${element.localName}> "${name}" ${failureSummary}`;
      }),
    );
  }, rules);
}
