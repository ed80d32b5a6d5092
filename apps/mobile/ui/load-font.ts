import { useFonts } from 'expo-font';
import { FIGURE_FONT } from './typography';

const FACES = {
  [FIGURE_FONT]: require('@expo-google-fonts/atkinson-hyperlegible-mono/700Bold/AtkinsonHyperlegibleMono_700Bold.ttf'),
};

/** True once screens may be drawn: a phone does not redraw text when its face arrives. */
export function useFigureFont(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
