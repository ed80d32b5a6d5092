export const INK = '#14181A';

/** A path and its fill. Without a fill it is a line; a third colour replaces the ink outline. */
type Stroke = readonly [path: string, fill?: string, line?: string];

/** Things keep their true colours in light and dark. */
export const PAINT = {
  white: '#FFFFFF',
  newsprint: '#EDEAE0',
  mist: '#D3DADB',
  steel: '#B9C4C9',
  darkSteel: '#7F8B91',
  black: '#343B3F',
  card: '#D9A566',
  darkCard: '#B57E40',
  tape: '#F3DDB0',
  amber: '#FFC53D',
  red: '#DE4B3B',
  rust: '#A9562F',
  copper: '#E48A4E',
  green: '#3E9B62',
  blue: '#3F7FD1',
  water: '#C4E7F5',
  pink: '#F2A0B5',
  brown: '#8A5424',
  none: 'none',
} as const;

export function box(x: number, y: number, width: number, height: number, corner = 0): string {
  const turn = (dx: number, dy: number) => `a${corner} ${corner} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  if (corner === 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  return `M${x + corner} ${y}h${across}${turn(corner, corner)}v${down}${turn(-corner, corner)}h${-across}${turn(-corner, -corner)}v${-down}${turn(corner, -corner)}z`;
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
}

/** Strokes moved, turned or scaled together by an SVG transform. */
export interface Placed {
  transform: string;
  shapes: Shapes;
}

export type Shapes = readonly (Stroke | Placed)[];

/** The size of the sheet that shapes are drawn on. */
export type Sheet = readonly [width: number, height: number];

export const SCENE_SHEET: Sheet = [240, 160];

/** Stands a scene before a pale wall, which keeps its ink outline clear in the dark. */
export function onWall(shapes: Shapes, wall: string): Shapes {
  return [
    ['M8 148C-4 70 44 4 120 4s124 66 112 144z', wall, PAINT.none],
    [box(0, 147, 240, 5, 2.5), PAINT.darkSteel, PAINT.none],
    ...shapes,
  ];
}
