import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../clipboard';

export const phoneClipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: async text => NativeClipboard.setString(text),
};
