import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Frame, type Theme } from './theme';

export { DIGIT_ADVANCE, DIGIT_FONT } from './digitFont';
export { radius, space } from './tokens';

export const ThemeContext = createContext(createTheme('day', 'phone', false));
export const FrameContext = createContext<Frame>({ width: 390, height: 844 });

export const useTheme = () => useContext(ThemeContext);

/** The size of the whole app, or of the caller's pane in a `SplitScreen`. */
export const useFrame = () => useContext(FrameContext);

/** Turns a style factory into a hook. Each sheet is built once a theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  function sheetFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(factory(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
