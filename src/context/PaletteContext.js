import {createContext, useContext} from 'react';
import {palettes} from '../theme';

export const PaletteContext = createContext(palettes.light);

/** Returns the colors that suit the enclosing background. */
export function usePalette() {
  return useContext(PaletteContext);
}
