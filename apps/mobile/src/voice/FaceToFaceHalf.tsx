import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ValuesWarning } from '../components/ValuesWarning';
import { createStyles, radius, sizes, spacing } from '../design';
import { getFullText } from './captions';
import { ListenButton } from './ListenButton';
import { LiveText } from './LiveText';
import type { SideTone } from './SideLabel';
import type { Turn } from './useConversation';

interface FaceToFaceHalfProps {
  lang: string;
  /** The colour of the other side, whose words this half translates. */
  incomingTone: SideTone;
  latestTurn: Turn | undefined;
  isRotated?: boolean;
  /** Uses smaller text, and expects a `button` whose label is inline. */
  isCompact: boolean;
  button: ReactNode;
}

/** Shows the latest turn in `lang`: this person's own words, or the other person's translated. */
export function FaceToFaceHalf({
  lang,
  incomingTone,
  latestTurn,
  isRotated = false,
  isCompact,
  button,
}: FaceToFaceHalfProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const incomingTurn = latestTurn?.targetLang === lang ? latestTurn : undefined;
  const ownTurn = latestTurn?.sourceLang === lang ? latestTurn : undefined;
  const hasFailed = incomingTurn?.status === 'done' && !incomingTurn.translation.stable;
  const prompt = { stable: '', provisional: t('voice.conversation.speakNow') };

  return (
    <View style={[styles.half, isRotated && styles.rotated]}>
      {/* The key resets the scroll offset. The warning comes first, so long text cannot hide it. */}
      <ScrollView key={latestTurn?.id} persistentScrollbar contentContainerStyle={styles.text}>
        {latestTurn?.valuesPreserved === false && <ValuesWarning />}
        {ownTurn && (
          <LiveText
            variant="translation"
            color="textSecondary"
            align="center"
            language={lang}
            text={getFullText(ownTurn.source) ? ownTurn.source : prompt}
          />
        )}
        {incomingTurn && (
          <LiveText
            variant={isCompact ? 'translation' : 'translationLarge'}
            color={incomingTone}
            align="center"
            language={lang}
            text={
              hasFailed
                ? { stable: '', provisional: t('voice.notTranslated') }
                : incomingTurn.translation
            }
          />
        )}
      </ScrollView>
      <View style={isCompact ? styles.compactButton : styles.button}>{button}</View>
      {incomingTurn?.status === 'done' && !hasFailed && (
        <View style={[styles.replay, isCompact && styles.compactReplay]}>
          <ListenButton
            id={incomingTurn.id}
            text={incomingTurn.translation.stable}
            lang={lang}
            color={incomingTone}
            label={t('voice.conversation.replay')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  half: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  rotated: { transform: [{ rotate: '180deg' }] },
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  button: { alignItems: 'center', paddingBottom: spacing.md },
  compactButton: { alignItems: 'flex-start', paddingEnd: sizes.touchTarget + spacing.sm },
  replay: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
  compactReplay: { bottom: spacing.lg },
}));
