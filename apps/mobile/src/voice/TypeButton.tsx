import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { TalkOrb, Touchable } from '../design';
import { SideLabel, useSideStyles, type SideProps } from './SideLabel';

/** Replaces `TalkButton` for a language that has no recogniser. */
export function TypeButton({ onPress, ...side }: SideProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useSideStyles();
  return (
    <Touchable
      aria-label={t('voice.conversation.typeLabel', { language: side.languageName })}
      disabled={side.disabled}
      onPress={onPress}
      style={[styles.side, side.isInline && styles.inline]}
    >
      <TalkOrb icon={Keyboard} tone={side.tone} size={side.orbSize} />
      <SideLabel {...side} hint="tapToType" />
    </Touchable>
  );
}
