import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValuesWarning } from '../components/ValuesWarning';
import { createStyles, IconButton, Panel, Row, spacing, Text, useTheme } from '../design';
import { getFullText } from './captions';
import { ListenButton } from './ListenButton';
import { LiveText } from './LiveText';
import type { SideTone } from './SideLabel';
import type { Turn } from './useConversation';

interface TurnCardProps {
  turn: Turn;
  languageName: string;
  tone: SideTone;
  canReplay: boolean;
  onShow: (turn: Turn) => void;
}

export const TurnCard = memo(function TurnCard({
  turn,
  languageName,
  tone,
  canReplay,
  onShow,
}: TurnCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, source, translation } = turn;
  const cardStyle = [styles.card, styles[tone]];

  if (status !== 'done') {
    const placeholder = { stable: '', provisional: t('voice.conversation.speakNow') };
    return (
      <Panel style={[cardStyle, { borderColor: colors[tone] }]}>
        <Text variant="label" color={tone}>
          {t(`voice.conversation.${status}`)}
        </Text>
        <LiveText
          variant="translation"
          language={turn.sourceLang}
          text={getFullText(source) ? source : placeholder}
        />
      </Panel>
    );
  }

  return (
    <Panel style={cardStyle}>
      <Text variant="label" color="textTertiary">
        {languageName}
      </Text>
      <Text selectable color="textSecondary" language={turn.sourceLang}>
        {source.stable}
      </Text>
      {translation.stable ? (
        <>
          <Text selectable variant="translation" color={tone} language={turn.targetLang}>
            {translation.stable}
          </Text>
          {!turn.valuesPreserved && (
            <View style={styles.warning}>
              <ValuesWarning />
            </View>
          )}
          <Row gap="xs" justify="flex-end" style={styles.actions}>
            <IconButton
              icon={Maximize2}
              label={t('components.showSomeone')}
              onPress={() => onShow(turn)}
            />
            <ListenButton
              id={turn.id}
              text={translation.stable}
              lang={turn.targetLang}
              color={tone}
              label={t('voice.conversation.replay')}
              disabled={!canReplay}
            />
          </Row>
        </>
      ) : (
        <Text color="warning">{t('voice.notTranslated')}</Text>
      )}
    </Panel>
  );
});

const useStyles = createStyles(() => ({
  card: { gap: spacing.xs },
  primary: { marginEnd: spacing.xxl },
  secondary: { marginStart: spacing.xxl },
  warning: { marginVertical: spacing.xs },
  actions: { marginTop: -spacing.xs, marginBottom: -spacing.md, marginEnd: -spacing.sm },
}));
