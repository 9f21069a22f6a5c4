/** Holds back every way of leaving a screen (button, gesture, Android's back) that has unsaved input. */
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useGoBack } from './useGoBack';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Lets the next navigation through with no question. */
  allowLeaving: () => void;
  /** Goes back with no question, for use after a save or a delete. */
  leaveScreen: () => void;
}

/** Render `DiscardDialog` with the result. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return {
    allowLeaving,
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    leaveScreen() {
      allowLeaving();
      goBack();
    },
  };
}
