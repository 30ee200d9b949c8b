import {DefaultTheme, type Theme} from '@react-navigation/native';
import type {StackNavigationOptions} from '@react-navigation/stack';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {usePalette} from '../hooks';

export function useNavigationTheme(): Theme {
  const {dark, colors} = usePalette();
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.red,
      },
    }),
    [dark, colors],
  );
}

export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    // Without it a card grows with its content in a browser, and nothing scrolls.
    cardStyle: {flex: 1},
    animation: useReducedMotion() ? 'none' : undefined,
  };
}
