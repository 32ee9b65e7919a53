import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

/**
 * Blocks removal of the screen while `hasChanges` is true. Spread `dialogProps`
 * onto DiscardDialog, and call `disableGuard` before navigating after a save.
 */
export default function useDiscardGuard(hasChanges, {onDiscard} = {}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  // A ref, because a save disables the guard and navigates in the same tick.
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({data}) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return {
    disableGuard,
    dialogProps: {
      visible: blockedAction !== null,
      onConfirm: discardChanges,
      onDismiss: () => setBlockedAction(null),
    },
  };
}
