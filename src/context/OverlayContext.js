import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/** Returns the functions of `OverlayProvider`. */
export function useOverlays() {
  return useContext(OverlayContext);
}
