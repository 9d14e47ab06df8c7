import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { IconButton, type ColorName } from '../design';
import { useSpeechPlayback, type Utterance } from './useSpeechPlayback';

interface ListenButtonProps extends Utterance {
  color?: ColorName;
  /** The accessibility label while nothing plays. */
  label?: string;
  disabled?: boolean;
}

export function ListenButton({ id, text, lang, color, label, disabled }: ListenButtonProps) {
  const { t } = useTranslation();
  const { play, stop, playingId } = useSpeechPlayback();
  const isPlaying = playingId === id;
  return (
    <IconButton
      icon={isPlaying ? Square : Volume2}
      label={isPlaying ? t('voice.stopPlayback') : (label ?? t('voice.listen'))}
      filled={isPlaying}
      color={color}
      disabled={disabled}
      onPress={() => (isPlaying ? stop() : play({ id, text, lang }))}
    />
  );
}
