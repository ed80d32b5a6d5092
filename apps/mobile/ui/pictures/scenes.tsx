import { MATERIAL_SHAPES } from '@junk-market/design/pictures/material-shapes';
import { box, oval, PAINT, type Placed, type Shapes } from '@junk-market/design/pictures/shapes';
import type { ReactNode } from 'react';
import { Scene } from './scene';

const { white, newsprint, steel, darkSteel, black, tape, amber, red } = PAINT;
const { green, blue, water, brown, none } = PAINT;

function material(name: keyof typeof MATERIAL_SHAPES, x: number, y: number): Placed {
  return { transform: `translate(${x} ${y}) scale(.85)`, shapes: MATERIAL_SHAPES[name] };
}

const wheel = (x: number, y: number): Shapes => [
  [oval(x, y, 19), black],
  [oval(x, y, 14), white],
  [
    `M${x - 14} ${y}h28M${x} ${y - 14}v28M${x - 10} ${y - 10}l20 20M${x + 10} ${y - 10}l-20 20`,
    none,
    darkSteel,
  ],
  [oval(x, y, 3), amber],
];

const HOME: Shapes = [
  [box(104, 30, 13, 26), darkSteel],
  [box(38, 70, 88, 77), tape],
  ['M27 73l55-48 55 48z', red],
  [oval(82, 55, 7), white],
  [box(50, 97, 26, 50), blue],
  [oval(70, 123, 1), amber],
  [box(88, 95, 26, 24), water],
  ['M101 95v24M88 107h26'],
  material('television', 148, 58),
  material('cardboard', 128, 97),
  material('glassBottles', 172, 97),
];

const FEED: Shapes = [
  ['M40 66l52-12 56 12 52-12v80l-52 12-56-12-52 12z', newsprint],
  ['M92 54l56 12v80l-56-12z', tape],
  ['M41 122c30-22 50 8 80-2s50-24 78-14v9c-28-10-46 4-76 14s-52-18-82 3z', water, none],
  [`${oval(62, 86, 11, 8)}${oval(178, 80, 12, 8)}`, green, none],
  [oval(120, 100, 34, 12), none, blue],
  ['M120 100c-14-20-24-32-24-48a24 24 0 0 1 48 0c0 16-10 28-24 48z', amber],
  [oval(120, 52, 9), white],
];

const INBOX: Shapes = [
  [box(116, 104, 12, 43), brown],
  ['M88 52h64q20 0 20 22v32H88z', blue],
  ['M68 106V74a20 22 0 0 1 40 0v32z', black],
  ['M68 106h40l-14 16q-42 8-40-3z', blue],
  ['M128 84h30v13h-11v-9h-19z', red],
  [oval(128, 86, 3), steel],
  ['M128 46v6M135 46v6'],
  ['M108 32l12 2c6 0 8-1 9-7a7 7 0 0 1 14 1c0 12-4 18-13 18s-16-6-22-14z', amber],
  ['M143 26l6 3-6 2z', red],
  ['M137 27h.1M123 38q5 4 9 0'],
  ['M104 147l-4-10M109 147v-13M136 147l3-11M141 147l6-7', none, green],
];

const CART: Shapes = [
  material('fridge', 88, 38),
  material('cardboard', 42, 46),
  material('copper', 122, 48),
  ['M168 92l34-20h14v5h-13l-35 21z', darkSteel],
  [box(156, 120, 6, 27), darkSteel],
  ['M38 84h136l-6 38H44z', green],
  ['M40 97h132M42 110h128'],
  ...wheel(90, 128),
];

const SUCCESS: Shapes = [
  [
    'M78 22h78v122l-6.5-6-6.5 6-6.5-6-6.5 6-6.5-6-6.5 6-6.5-6-6.5 6-6.5-6-6.5 6-6.5-6-6.5 6z',
    newsprint,
  ],
  ['M90 36h54M90 46h28M132 46h12M90 56h22M132 56h12', none, darkSteel],
  [oval(117, 96, 26), green],
  ['M103 97l5-5 6 6 13-14 5 5-18 19z', white],
  [`${box(164, 139, 34, 8, 3)}${box(166, 131, 34, 8, 3)}${box(163, 123, 34, 8, 3)}`, amber],
  [oval(54, 131, 16), amber],
  [oval(54, 131, 10)],
  ['M52 62v14M45 69h14M184 56v14M177 63h14M198 92v8M194 96h8', none, green],
];

export const EmptyHomeScene = (): ReactNode => <Scene shapes={HOME} />;
export const EmptyFeedScene = (): ReactNode => <Scene shapes={FEED} />;
export const EmptyInboxScene = (): ReactNode => <Scene shapes={INBOX} />;
export const CartScene = (): ReactNode => <Scene shapes={CART} />;
export const SuccessScene = (): ReactNode => <Scene shapes={SUCCESS} />;
