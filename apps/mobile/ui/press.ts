import type { GestureResponderEvent } from 'react-native';

export interface Press {
  /** The finger has lifted, and the action is about to run. */
  pending: boolean;
  press(event: GestureResponderEvent): void;
}

/** A phone keeps the pressed look by itself, however quick the tap. */
export function usePress(action: () => void): Press {
  return { pending: false, press: () => action() };
}
