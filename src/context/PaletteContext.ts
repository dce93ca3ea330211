import { createContext, useContext } from 'react';
import { LIGHT, type Palette } from '../assets/styles/theme';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
