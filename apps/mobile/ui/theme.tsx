import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { AccessibilityInfo, Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { type Colors, palettes, sizes } from './tokens';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** The person's text size times the phone's own font scale. */
  textScale: number;
  /** Text is so large for this screen that rows stack and bars scroll with the page. */
  cramped: boolean;
  /** There is room for a side rail and two columns. */
  wide: boolean;
  rtl: boolean;
  reducedMotion: boolean;
}

const MAX_TEXT_SCALE = 2;
/** Screen width over text scale, below which a row no longer holds two things. */
const CRAMPED_WIDTH = 270;

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  textScale: 1,
  cramped: false,
  wide: false,
  rtl: false,
  reducedMotion: false,
});

// react-native-web's useColorScheme misses a change that comes with a redraw, such as a resize.
function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const currentScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener.remove();
  }, []);
  return reduced;
}

interface ThemeProviderProps {
  textSize: number;
  rtl: boolean;
  children: ReactNode;
}

export function ThemeProvider({ textSize, rtl, children }: ThemeProviderProps): ReactNode {
  const scheme = useSyncExternalStore(onSchemeChange, currentScheme);
  const { width, fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const textScale = Math.min(textSize * fontScale, MAX_TEXT_SCALE);
  const cramped = width / textScale < CRAMPED_WIDTH;
  const wide = width / textScale >= sizes.wideScreen;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: palettes[scheme], textScale, cramped, wide, rtl, reducedMotion }),
    [scheme, textScale, cramped, wide, rtl, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A style sheet that is built once per theme, however many rows use it. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): (theme: Theme) => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return (theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

export function useStyles<Styles>(themed: (theme: Theme) => Styles): Styles {
  return themed(useTheme());
}
