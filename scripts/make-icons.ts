// Remakes the app's icons from apps/mobile/assets/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palettes } from '../apps/mobile/ui/tokens';

const inApp = (path: string) => fileURLToPath(new URL(`../apps/mobile/${path}`, import.meta.url));
const mark = readFileSync(inApp('assets/mark.svg'), 'utf8').trim();
const AMBER = palettes.light.digits;

/** The mark at a share of the icon's width, on an amber ground with these corners, or on none. */
function icon(share: number, corner?: number): string {
  const margin = (100 - share) / 2;
  const placed = mark.replace(
    '<svg ',
    `<svg x="${margin}" y="${margin}" width="${share}" height="${share}" `,
  );
  const ground =
    corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${AMBER}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><title>Junk Market</title>${ground}${placed}</svg>\n`;
}

const rounded = icon(80, 20);
const maskable = icon(62, 0);
/** Android draws only the shape of a notification's icon, so its fills are cut out. */
const outline = icon(100)
  .replace(/fill="(?!#14181A)[^"]+"/g, 'fill="none"')
  .replace(/#14181A|#DE4B3B/g, '#FFFFFF');

const PICTURES: [path: string, svg: string, pixels: number][] = [
  ['assets/icon.png', icon(76, 0), 1024],
  ['assets/adaptive-icon.png', icon(52), 1024],
  ['assets/splash.png', icon(72), 800],
  ['assets/notification-icon.png', outline, 96],
  ['assets/favicon.png', rounded, 48],
  ['public/icons/icon-192.png', rounded, 192],
  ['public/icons/icon-512.png', rounded, 512],
  ['public/icons/maskable-192.png', maskable, 192],
  ['public/icons/maskable-512.png', maskable, 512],
];

writeFileSync(inApp('public/icons/icon.svg'), rounded);
for (const [path, svg, pixels] of PICTURES) {
  await sharp(Buffer.from(svg), { density: pixels })
    .resize(pixels)
    .png({ palette: true })
    .toFile(inApp(path));
}
