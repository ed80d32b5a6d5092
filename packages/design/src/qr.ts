import { encode } from 'uqr';

/** The blank margin that scanners need, in modules. */
const QUIET_ZONE = 4;

/** Scanners need dark on light, whatever the theme. */
export const QR_COLORS = { dark: '#000000', light: '#FFFFFF' } as const;

/** A QR code as one path on a square sheet of `size`, its margin included. */
export function qrPath(text: string): { size: number; path: string } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const rows = data.map((row, y) => {
    const runs = [...row.map(Number).join('').matchAll(/1+/g)];
    return runs.map(({ index, 0: run }) => `M${index} ${y}h${run.length}v1h-${run.length}z`);
  });
  return { size, path: rows.flat().join('') };
}

/** A QR code as SVG markup that fills its container's width, for a page or a print. */
export function qrSvg(text: string): string {
  const { size, path } = qrPath(text);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges" aria-hidden="true"><rect width="${size}" height="${size}" fill="${QR_COLORS.light}"/><path d="${path}" fill="${QR_COLORS.dark}"/></svg>`;
}
