import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createStyles,
  Icon,
  IconButton,
  LIMITED_FONT_SCALE,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../design';
import { useServices } from '../native/services';
import { LanguagePicker } from './LanguagePicker';
import { useLanguagePair } from './useLanguagePair';
import { useLanguages, type LanguageCapability } from './useLanguages';

interface LanguagePairBarProps {
  /** What the mode needs from the source language; the picker lists those languages first. */
  sourceCapability?: LanguageCapability;
  /** Pass false in a mode that cannot detect the language. The bar then shows `spokenLang`. */
  allowDetect?: boolean;
  disabled?: boolean;
  /** Replaces the default swap of the shared pair. */
  onSwap?: () => void;
}

/** Shows and edits the shared language pair. */
export function LanguagePairBar({
  sourceCapability,
  allowDetect = true,
  disabled = false,
  onSwap,
}: LanguagePairBarProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getLanguageName } = useLanguages();
  const pair = useLanguagePair();
  const [openSide, setOpenSide] = useState<'source' | 'target' | null>(null);
  const sourceLang = allowDetect ? pair.sourceLang : pair.spokenLang;

  function swapLanguages() {
    haptics.trigger('selection');
    (onSwap ?? pair.swapPair)();
  }

  return (
    <Row>
      <LanguageButton
        label={t('languages.from')}
        name={getLanguageName(sourceLang)}
        disabled={disabled}
        onPress={() => setOpenSide('source')}
      />
      <IconButton
        icon={ArrowLeftRight}
        variant="tonal"
        color="primary"
        label={t('languages.swap')}
        disabled={disabled}
        onPress={swapLanguages}
      />
      <LanguageButton
        label={t('languages.to')}
        name={getLanguageName(pair.targetLang)}
        disabled={disabled}
        onPress={() => setOpenSide('target')}
      />
      <LanguagePicker
        visible={openSide === 'source'}
        title={t('languages.from')}
        side="source"
        selected={sourceLang}
        preferredCapability={sourceCapability}
        allowDetect={allowDetect}
        onSelect={pair.setSourceLang}
        onClose={() => setOpenSide(null)}
      />
      <LanguagePicker
        visible={openSide === 'target'}
        title={t('languages.to')}
        selected={pair.targetLang}
        onSelect={pair.setTargetLang}
        onClose={() => setOpenSide(null)}
      />
    </Row>
  );
}

interface LanguageButtonProps {
  label: string;
  name: string;
  disabled: boolean;
  onPress: () => void;
}

function LanguageButton({ label, name, disabled, onPress }: LanguageButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${name}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="button"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <Icon icon={ChevronDown} color="textTertiary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  name: { flexShrink: 1 },
}));
