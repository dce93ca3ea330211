import { createContext, useContext } from 'react';

export const MotionContext = createContext(false);

/** True when the phone is set to reduce motion. */
export function useReducedMotion(): boolean {
  return useContext(MotionContext);
}
