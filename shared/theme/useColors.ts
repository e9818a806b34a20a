import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, lightColors } from './colors';

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook for a style sheet that is built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  const sheetFor = (colors: Colors): Styles => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
