import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Text } from '../design';
import { opacity } from '../design/tokens';

export type SideTone = 'primary' | 'secondary';

/** One side of a conversation, as its button shows it. */
export interface SideProps {
  lang: string;
  /** In the interface language, for screen readers. */
  languageName: string;
  nativeName: string;
  tone: SideTone;
  orbSize: number;
  /** Puts the label beside the orb instead of beneath it. */
  isInline: boolean;
  disabled: boolean;
}

interface SideLabelProps extends Pick<SideProps, 'lang' | 'nativeName' | 'isInline'> {
  hint: 'holdToTalk' | 'releaseToTranslate' | 'tapToTranslate' | 'tapToType';
}

export function SideLabel({ lang, nativeName, isInline, hint }: SideLabelProps) {
  const { t, i18n } = useTranslation();
  const styles = useSideStyles();
  const align = isInline ? 'left' : 'center';
  // The person on this side reads the hint, so it is in their language where the app has it.
  const hintLang = i18n.hasResourceBundle(lang, 'translation') ? lang : i18n.language;
  return (
    <View style={isInline && styles.inlineLabel}>
      <Text
        variant="button"
        align={align}
        language={lang}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {nativeName}
      </Text>
      <Text variant="meta" color="textTertiary" align={align} maxFontSizeMultiplier={1.5}>
        {t(`voice.conversation.${hint}`, { lng: hintLang })}
      </Text>
    </View>
  );
}

export const useSideStyles = createStyles(() => ({
  side: { alignItems: 'center', userSelect: 'none' },
  inline: { flexDirection: 'row' },
  inlineLabel: { flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
}));
