import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../design';
import { useSpeechPlayback, type Utterance } from './useSpeechPlayback';

type ButtonOptions = Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'color' | 'size' | 'disabled'
>;

interface ListenButtonProps extends Utterance, ButtonOptions {
  /** The accessibility label while nothing plays. */
  label?: string;
}

export function ListenButton({ id, text, lang, label, ...options }: ListenButtonProps) {
  const { t } = useTranslation();
  const { play, stop, playingId } = useSpeechPlayback();
  const isPlaying = playingId === id;
  return (
    <IconButton
      {...options}
      icon={isPlaying ? CircleStop : Volume2}
      label={isPlaying ? t('voice.stopPlayback') : (label ?? t('voice.listen'))}
      onPress={() => (isPlaying ? stop() : play({ id, text, lang }))}
    />
  );
}
