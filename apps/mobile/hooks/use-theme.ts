import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type Scheme } from '@/constants/colors';

/** System, light or dark is resolved once, at the root. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Makes a hook that gives a style sheet for the current theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}
