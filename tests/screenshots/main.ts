// Remakes the README's pictures from the real app, in docs/screenshots.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { stillness } from '../a11y/settings';
import { type Device, startApp } from '../support/app';
import { buyingTour } from '../support/tours/buying';
import { sellingTour } from '../support/tours/selling';

const FOLDER = fileURLToPath(new URL('../../docs/screenshots/', import.meta.url));
const MOST_BYTES = 120_000;
const PHONE = {
  viewport: { width: 412, height: 915 },
  deviceScaleFactor: 2,
  timezoneId: 'Asia/Bangkok',
};
const STOPS = [...sellingTour, ...buyingTour];

async function tickTiles(page) {
  for (const name of ['Newspaper', 'Plastic bottles', 'Drink cans'])
    await page.getByRole('checkbox', { name }).click();
}

const PICTURES = [
  { file: 'posting', stop: 'new-request', pose: tickTiles },
  { file: 'feed', stop: 'nearby' },
  { file: 'quotes', stop: 'request-quotes' },
  { file: 'tracking', stop: 'tracking' },
  { file: 'bill', stop: 'bill-fair' },
  { file: 'today-arabic-dark', stop: 'today', device: { language: 'ar', colorScheme: 'dark' } },
];

await mkdir(FOLDER, { recursive: true });
for (const { file, stop, pose, device } of PICTURES) {
  // A market of its own, so that one picture's people are not in the next.
  // Its prices are Bangkok's, so it counts in baht.
  const app = await startApp({ env: { CURRENCY: 'THB' } });
  try {
    const phone: Device = { ...PHONE, ...device };
    const open = (person, path, own) => app.open(person, path, { ...own, ...phone });
    const page = await STOPS.find(({ name }) => name === stop).reach({ ...app, open });
    await pose?.(page);
    await page.waitForFunction(() =>
      [...document.images].every(
        (image) => image.complete || image.getBoundingClientRect().y > innerHeight,
      ),
    );
    await stillness(page);
    const picture = sharp(await page.screenshot()).png({ palette: true, colours: 128, dither: 0 });
    const { size } = await picture.toFile(`${FOLDER}${file}.png`);
    if (size > MOST_BYTES) throw new Error(`${file}.png is too heavy at ${size} bytes`);
    console.log(`docs/screenshots/${file}.png  ${Math.round(size / 1000)} kB`);
  } finally {
    await app.close();
  }
}
