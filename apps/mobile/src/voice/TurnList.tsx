import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';

import { ShowSomeoneView } from '../components/ShowSomeoneView';
import { createStyles, spacing } from '../design';
import { useLanguages } from '../translation/useLanguages';
import { TurnCard } from './TurnCard';
import type { Turn } from './useConversation';

interface TurnListProps {
  turns: Turn[];
  /** Turns spoken in this language align to the far edge. */
  secondLang: string;
  canReplay: boolean;
}

export function TurnList({ turns, secondLang, canReplay }: TurnListProps) {
  const styles = useStyles();
  const { getLanguageName } = useLanguages();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [shownTurn, setShownTurn] = useState<Turn | null>(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({ animated: false });

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        {turns.map(turn => (
          <TurnCard
            key={turn.id}
            turn={turn}
            languageName={getLanguageName(turn.sourceLang)}
            tone={turn.sourceLang === secondLang ? 'secondary' : 'primary'}
            canReplay={canReplay}
            onShow={setShownTurn}
          />
        ))}
      </ScrollView>
      {shownTurn && (
        <ShowSomeoneView
          visible
          text={shownTurn.translation.stable}
          language={shownTurn.targetLang}
          sourceText={shownTurn.source.stable}
          playbackId={shownTurn.id}
          isPlaybackDisabled={!canReplay}
          onClose={() => setShownTurn(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
