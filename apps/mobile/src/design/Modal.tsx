import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { Modal as NativeModal, Platform, type ModalProps } from 'react-native';

import { useIsScreenLocked } from './screenLock';

/** Unlike `useIsFocused`, this also works outside a screen, where it is true. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A native modal that hides while the lock, or another screen such as a call, covers its own. */
export function Modal(props: ModalProps) {
  const visible = useIsScreenFocused() && props.visible;
  // iOS drops a modal, such as the pack offer, that opens while another is still fading out.
  const animationType = Platform.OS === 'ios' && !visible ? 'none' : props.animationType;
  return useIsScreenLocked() ? null : (
    <NativeModal {...props} visible={visible} animationType={animationType} />
  );
}
