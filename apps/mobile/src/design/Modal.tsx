import { Modal as NativeModal, type ModalProps } from 'react-native';

import { useIsScreenLocked } from './screenLock';

/** A native modal that steps aside while the app is locked, and returns afterwards. */
export function Modal(props: ModalProps) {
  return useIsScreenLocked() ? null : <NativeModal {...props} />;
}
