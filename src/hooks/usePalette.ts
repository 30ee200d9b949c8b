import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {THEMES, type Colors, type Theme} from '../constant/palette';
import {PaletteContext} from '../context/contexts';

export function usePalette(): Theme {
  return useContext(PaletteContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (
    colors: Colors,
  ) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const light = StyleSheet.create<T>(build(THEMES.light.colors));
  const dark = StyleSheet.create<T>(build(THEMES.dark.colors));
  return function useStyles(): T {
    return usePalette().dark ? dark : light;
  };
}
