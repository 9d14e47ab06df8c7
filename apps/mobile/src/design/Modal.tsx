import { Modal as NativeModal, Platform, type ModalProps } from 'react-native';

import { useIsScreenLocked } from './screenLock';

/** A native modal that steps aside while the app is locked, and returns afterwards. */
export function Modal(props: ModalProps) {
  // iOS drops a modal, such as the pack offer, that opens while another is still fading out.
  const animationType = Platform.OS === 'ios' && !props.visible ? 'none' : props.animationType;
  return useIsScreenLocked() ? null : <NativeModal {...props} animationType={animationType} />;
}
