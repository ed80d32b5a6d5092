import type { Page } from 'playwright-core';

export interface Setting {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  language: string;
  textSize: number;
}

export const LIGHT: Setting = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  language: 'en',
  textSize: 1,
};
export const DARK_AND_WIDE: Setting = {
  ...LIGHT,
  viewport: { width: 1280, height: 800 },
  colorScheme: 'dark',
};

export function smallWithLargeText(language: string): Setting {
  return { ...LIGHT, viewport: { width: 320, height: 568 }, language, textSize: 2 };
}

/** Resolves once nothing has been redrawn for a few frames. */
export function stillness(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let quietFrames = 0;
    const observer = new MutationObserver(() => {
      quietFrames = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    while (quietFrames++ < 3) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

export async function emulate(page: Page, { viewport, colorScheme }: Setting): Promise<void> {
  await Promise.all([page.setViewportSize(viewport), page.emulateMedia({ colorScheme })]);
}

/** Changes an open page on the spot, as a choice made in another tab of the browser does. */
export async function apply(page: Page, setting: Setting): Promise<void> {
  const { language, textSize } = setting;
  await emulate(page, setting);
  await page.evaluate(
    (choices) => {
      for (const [name, value] of Object.entries(choices)) {
        const key = `device/${name}`;
        if (localStorage.getItem(key) === String(value)) continue;
        localStorage.setItem(key, String(value));
        dispatchEvent(new StorageEvent('storage', { key }));
      }
    },
    { language, textSize },
  );
  // The title proves that the app has followed, so that no check passes in the wrong setting.
  await page.waitForFunction(({ language, textSize, colorScheme }) => {
    const title = [...document.querySelectorAll('h1')].find((h1) => h1.checkVisibility());
    if (!title || document.documentElement.lang !== language) return false;
    const { fontSize, color } = getComputedStyle(title);
    const isLarge = Number.parseFloat(fontSize) > 44;
    const isPale = Number(color.match(/\d+/)) > 128;
    return isLarge === textSize > 1 && isPale === (colorScheme === 'dark');
  }, setting);
  await stillness(page);
}
