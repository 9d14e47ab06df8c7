import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';
import Users from 'lucide-react-native/icons/users';

import type { SessionMode } from '../protocol/types.gen';

export const modeIcons: Record<SessionMode, LucideIcon> = {
  voice: Mic,
  stream: AudioLines,
  text: Type,
  image: Camera,
  document: FileText,
  transcription: NotebookPen,
  call: Phone,
  room: Users,
  assistant: Sparkles,
};
