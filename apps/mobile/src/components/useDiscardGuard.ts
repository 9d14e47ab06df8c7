import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm, type ConfirmOptions } from '../design';

/** Shows the dialog of `options` before the screen closes with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean, options: ConfirmOptions): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirm({ ...options, destructive: true })) {
      navigation.dispatch(data.action);
    }
  });
}
