import { useTranslation } from 'react-i18next';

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
  disabled: boolean;
}

interface SideLabelProps extends Pick<SideProps, 'lang' | 'nativeName'> {
  hint: 'holdToTalk' | 'releaseToTranslate' | 'tapToTranslate' | 'tapToType';
}

export function SideLabel({ lang, nativeName, hint }: SideLabelProps) {
  const { t, i18n } = useTranslation();
  // The person on this side reads the hint, so it is in their language where the app has it.
  const hintLang = i18n.hasResourceBundle(lang, 'translation') ? lang : i18n.language;
  return (
    <>
      <Text
        variant="button"
        align="center"
        language={lang}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {nativeName}
      </Text>
      <Text variant="meta" color="textTertiary" align="center" maxFontSizeMultiplier={1.5}>
        {t(`voice.conversation.${hint}`, { lng: hintLang })}
      </Text>
    </>
  );
}

export const useSideStyles = createStyles(() => ({
  side: { alignItems: 'center', userSelect: 'none' },
  disabled: { opacity: opacity.disabled },
}));
