import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

interface Options {
  unsaved: boolean;
  /** While given, Android's back button and the iOS swipe call this instead of leaving. */
  onBack?: () => void;
}

export interface LeaveGuard {
  asking: boolean;
  stay: () => void;
  leave: () => void;
  /** Call after saving, so that the next navigation goes through unasked. */
  release: () => void;
  /** Goes back, unasked. */
  close: () => void;
}

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Holds a form's screen until the student agrees to lose their edits. Hand it to `GuardedForm`. */
export function useLeaveGuard({ unsaved, onBack }: Options): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(unsaved || onBack !== undefined, ({ data: { action } }) => {
    if (released.current) {
      navigation.dispatch(action);
    } else if (onBack && BACK_ACTIONS.includes(action.type)) {
      onBack();
    } else if (unsaved) {
      setHeldAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave() {
      setHeldAction(null);
      if (heldAction) {
        navigation.dispatch(heldAction);
      }
    },
    release() {
      released.current = true;
    },
    close() {
      released.current = true;
      navigation.goBack();
    },
  };
}
