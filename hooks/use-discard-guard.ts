import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

type DiscardGuard = {
  /** Props for `DiscardDialog`, or for a `ConfirmDialog` with its own wording. */
  dialogProps: { isVisible: boolean; onConfirm: () => void; onCancel: () => void };
  /** Disables the guard. Call it after a save or delete, before navigating away. */
  allowRemoval: () => void;
};

/** Asks before the back button, a swipe or a navigation removes a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    dialogProps: {
      isVisible: blockedAction !== null,
      onConfirm: discardChanges,
      onCancel: () => setBlockedAction(null),
    },
    allowRemoval,
  };
}
