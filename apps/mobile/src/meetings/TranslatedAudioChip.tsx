import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';

import { Chip } from '../design';

export function TranslatedAudioChip({
  isEnabled,
  toggle,
}: {
  isEnabled: boolean;
  toggle: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={isEnabled ? Volume2 : VolumeOff}
      tone={isEnabled ? 'primary' : 'neutral'}
      label={t(isEnabled ? 'calls.translatedAudioOn' : 'calls.translatedAudioOff')}
      onPress={toggle}
    />
  );
}
