import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { modeIcons } from '../history/modeIcons';
import type { UsageMode } from '../protocol/types.gen';

export const usageModeIcons: Record<UsageMode, LucideIcon> = {
  ...modeIcons,
  message: MessageCircle,
  dictation: Keyboard,
};

export function getUsageModeName(t: TFunction, mode: UsageMode): string {
  return mode === 'message' || mode === 'dictation'
    ? t(`settings.usage.modes.${mode}`)
    : t(`history.mode.${mode}`);
}
