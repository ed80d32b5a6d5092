const light = {
  ground: '#E6E9E8',
  paper: '#FFFFFF',
  ink: '#14181A',
  faded: '#41484C',
  rule: '#70797D',
  red: '#93140C',
  green: '#0A522F',
  carbon: '#2C3592',
  display: '#14181A',
  /** Words on the readout. */
  onDisplay: '#F3F5F2',
  digits: '#FFC53D',
  /** Words and marks on a chosen tile or a map pin. */
  onDigits: '#14181A',
  scrim: '#14181AB3',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#101314',
  paper: '#1F2426',
  ink: '#F3F5F2',
  faded: '#BCC4C5',
  rule: '#869092',
  red: '#FFA69B',
  green: '#86DFAE',
  carbon: '#B4BCFF',
  display: '#050606',
  scrim: '#000000CC',
};

export const palettes = { light, dark };
