import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../api/errors';
import { useMe } from '../api/useMe';
import { useDismissPaymentError } from '../billing/useDismissPaymentError';
import { QueryState } from '../components/QueryState';
import { Banner, Chip, ChipRow, EmptyState, Row, Screen, SkeletonList, spacing } from '../design';
import type { ModelCapability, SessionSummary } from '../protocol/types.gen';
import { useIsOnline } from '../state/connectivity';
import { useLanguagePair } from '../translation/useLanguagePair';
import { PromptComposer } from './PromptComposer';
import { ModelPicker } from './ModelPicker';
import { Starters } from './Starters';
import { TurnList } from './TurnList';
import { useChat } from './useChat';
import { useDraftGuard } from './useDraftGuard';
import { useModels } from './useModels';

interface ChatViewProps {
  /** Null for a new conversation. */
  sessionId: string | null;
  /** The Session whose transcript a new conversation is about. */
  sourceSession?: SessionSummary;
  /** Sent as soon as a model is known. */
  initialPrompt?: string;
  actions?: ReactNode;
  onStarted: (sessionId: string) => void;
  onBack?: () => void;
}

export function ChatView(props: ChatViewProps) {
  const { sessionId, initialPrompt, actions, onStarted, onBack } = props;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { spokenLang } = useLanguagePair();
  const isOnline = useIsOnline();
  const isHealthcare = useMe().data?.accountType === 'healthcare';
  const { query, conversation, turns, generatingReplyId, send, stop } = useChat(
    sessionId,
    onStarted
  );
  const sourceSession = conversation ? conversation.sourceSession : props.sourceSession;
  const isPhi = isHealthcare || (conversation?.session ?? sourceSession)?.phi === true;
  const { query: modelQuery, selectedModel, ...catalog } = useModels(isPhi);
  const [draft, setDraft] = useState(initialPrompt ?? '');
  const [insertedStarter, setInsertedStarter] = useState('');
  const [prefersImage, setPrefersImage] = useState(false);
  const capabilities = selectedModel?.capabilities ?? [];
  const isLoaded = conversation !== undefined && modelQuery.data !== undefined;
  const isReady = isLoaded && selectedModel !== undefined;
  const error = send.error ?? (generatingReplyId && stop.error);
  useDismissPaymentError(send.error, send.reset);
  useDraftGuard(onBack !== undefined && isReady && draft.trim() !== '');

  function selectKind(preferredKind: ModelCapability): ModelCapability {
    return capabilities.includes(preferredKind) ? preferredKind : (capabilities[0] ?? 'chat');
  }
  const kind = selectKind(prefersImage ? 'image' : 'chat');

  function sendDraft() {
    if (!selectedModel) return;
    const sourceSessionId = conversation ? null : sourceSession?.id;
    send.mutate(
      { prompt: draft, modelName: selectedModel.name, kind, language: spokenLang, sourceSessionId },
      { onSuccess: () => setDraft(current => (current === draft ? '' : current)) }
    );
  }

  /** Uses the selected model if it makes the same kind of reply, and else the previous one. */
  function regenerateReply() {
    const previous = turns.at(-1)?.replies.at(-1);
    if (!selectedModel || !previous) return;
    const isCapable = capabilities.includes(previous.kind);
    send.mutate({
      modelName: isCapable ? selectedModel.name : previous.modelName,
      kind: previous.kind,
    });
  }

  const sendInitialPrompt = useEffectEvent(() => {
    if (initialPrompt !== undefined && kind === 'chat' && send.isIdle) sendDraft();
  });
  useEffect(() => {
    if (isReady) sendInitialPrompt();
  }, [isReady]);

  /** Replaces the previous starter, and keeps what the user typed. */
  function insertStarter(prompt: string) {
    setPrefersImage(false);
    setDraft(prompt + draft.replace(insertedStarter, ''));
    setInsertedStarter(prompt);
  }

  function renderContent() {
    if (turns.length > 0) {
      const canRegenerate = isReady && isOnline && generatingReplyId === null && !send.isPending;
      const onRegenerate = canRegenerate ? regenerateReply : undefined;
      return <TurnList turns={turns} isPhi={isPhi} onRegenerate={onRegenerate} />;
    }
    if (!selectedModel) {
      const cause = catalog.hasUnapprovedModels ? 'notApproved' : 'none';
      return (
        <EmptyState
          icon={catalog.hasUnapprovedModels ? ShieldAlert : Sparkles}
          tone="neutral"
          title={t(`assistant.unavailable.${cause}.title`)}
          message={t(`assistant.unavailable.${cause}.message`)}
        />
      );
    }
    return <Starters hasTranscript={Boolean(sourceSession)} onSelect={insertStarter} />;
  }

  const imageCost = t('common.tokens', { count: modelQuery.data?.imageTokens ?? 0 });
  const footer = isReady && (
    <View style={styles.footer}>
      {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
      <ChipRow>
        <ModelPicker
          models={catalog.models}
          selectedModel={selectedModel}
          isPhi={isPhi}
          onSelect={catalog.selectModel}
        />
        {capabilities.includes('image') && (
          <Chip
            icon={ImageIcon}
            label={
              kind === 'image'
                ? t('assistant.imageModeWithCost', { cost: imageCost })
                : t('assistant.imageMode')
            }
            selected={kind === 'image'}
            onPress={() => setPrefersImage(!prefersImage)}
          />
        )}
      </ChipRow>
      <PromptComposer
        draft={draft}
        placeholder={t(`assistant.placeholder.${kind}`)}
        isSending={send.isPending}
        onChangeDraft={setDraft}
        onSend={sendDraft}
        onStop={generatingReplyId === null ? undefined : () => stop.mutate(generatingReplyId)}
      />
    </View>
  );
  const skeleton = (
    <View style={styles.gutter}>
      <SkeletonList />
    </View>
  );

  return (
    <Screen
      title={t('assistant.title')}
      onBack={onBack}
      actions={actions}
      footer={footer}
      scroll={false}
      padded={false}
    >
      {sourceSession && (
        <Row style={[styles.gutter, styles.source]}>
          <Chip
            icon={FileText}
            tone="primary"
            label={t('assistant.transcriptOf', {
              title: sourceSession.title || t(`history.mode.${sourceSession.mode}`),
            })}
          />
        </Row>
      )}
      <QueryState query={modelQuery} skeleton={skeleton}>
        {() => (
          <QueryState query={query} skeleton={skeleton}>
            {renderContent}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  gutter: { paddingHorizontal: spacing.gutter },
  source: { paddingBottom: spacing.md },
});
