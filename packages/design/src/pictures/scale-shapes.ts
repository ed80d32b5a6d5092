import { box, oval, PAINT, type Shapes } from './shapes';

const { white, newsprint, steel, darkSteel, black, card, darkCard, tape, amber, red } = PAINT;
const { green, blue, water, none } = PAINT;

const JUNK: Shapes = [
  ['M45 40v10c0 4-6 5-6 11v26h18V61c0-6-6-7-6-11V40z', green],
  [box(44, 35, 8, 5, 1), green],
  {
    transform: 'rotate(12 72 70)',
    shapes: [
      ['M69 44v3q-6 3-6 10v32h18V57q0-7-6-10v-3z', water],
      [box(68, 39, 8, 5, 1), blue],
      [box(63, 60, 18, 9), blue],
    ],
  },
  [box(30, 78, 56, 48), card],
  ['M30 78L20 92h56l10-14z', darkCard],
  ['M42 118v-13m-4 4l4-4 4 4M53 118v-13m-4 4l4-4 4 4'],
  [box(66, 110, 14, 9), tape, none],
  [box(90, 117, 46, 9, 4), newsprint],
  [box(88, 108, 46, 9, 4), white],
  [box(91, 99, 46, 9, 4), newsprint],
  ['M112 99v27', none, red],
  ['M105 71l-2 4v21l2 3h14l2-3V75l-2-4z', steel],
  [box(103, 76, 18, 19), red],
  ['M104 89c6-9 10 3 16-7v4c-6 10-10-2-16 7z', white, none],
];

const SCALE: Shapes = [
  [`${box(28, 140, 14, 7)}${box(146, 140, 14, 7)}`, black],
  [box(150, 58, 9, 70), darkSteel],
  [box(18, 126, 152, 15, 3), steel],
  ['M25 131h60', none, white],
  [box(124, 22, 90, 44, 6), amber],
  [box(131, 28, 76, 26, 3), black],
  [
    'M141 33v16M147 33h9v8h-9v8h9M161 49h.1M175 33h-9v8h9v8h-9M184 36v11M189 40l-5 4 5 3M200 46h-6v-6h6v10h-6',
    none,
    amber,
  ],
  [oval(136, 60, 1.5), red],
  ['M170 60h38'],
];

const TICKET: Shapes = [
  ['M174 60h30c0 22 2 36 8 54l-6-2-4 5-6-4-4 5-6-4-4 5c-7-20-8-36-8-59z', white],
  ['M180 70h18M180 77h9M195 77h4M181 84h18', none, darkSteel],
  ['M186 99l5 5 8-11', none, green],
];

/** Junk on a scale that prints a ticket, for a scene's sheet. */
export const SCALE_SHAPES: Shapes = [...JUNK, ...SCALE, ...TICKET];
