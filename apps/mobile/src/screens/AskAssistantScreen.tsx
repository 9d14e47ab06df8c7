import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatView } from '../assistant/ChatView';
import { QueryState } from '../components/QueryState';
import { ErrorState, Screen } from '../design';
import { useSessionDetail } from '../history/useSessionDetail';
import type { ScreenProps } from '../navigation/types';

export function AskAssistantScreen({ navigation, route }: ScreenProps<'AskAssistant'>) {
  const { sourceSessionId, summarize } = route.params;
  const { t } = useTranslation();
  const sourceQuery = useSessionDetail(sourceSessionId);
  const [sessionId, setSessionId] = useState<string | null>(null);

  if (!sourceQuery.data) {
    return (
      <Screen title={t('assistant.title')} onBack={navigation.goBack}>
        <QueryState query={sourceQuery}>
          {() => <ErrorState message={t('common.errors.not_found')} />}
        </QueryState>
      </Screen>
    );
  }
  return (
    <ChatView
      sessionId={sessionId}
      sourceSession={sourceQuery.data}
      initialPrompt={summarize ? t('assistant.starters.transcript.summarize.prompt') : undefined}
      onStarted={setSessionId}
      onBack={navigation.goBack}
    />
  );
}
