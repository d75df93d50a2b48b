/** Colours and styles that follow the system's light or dark setting. */
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from '../constants/theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => palettes[useScheme()];

/** A colour given as a token's name ("muted") or as a value from the palette. */
export function useColor(color) {
  return useColors()[color] ?? color;
}

/** Turns `(colors) => styles` into a hook. */
export function makeStyles(define) {
  const sheets = {
    light: StyleSheet.create(define(palettes.light)),
    dark: StyleSheet.create(define(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
