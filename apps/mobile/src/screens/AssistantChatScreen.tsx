import { ChatView } from '../assistant/ChatView';
import type { ScreenProps } from '../navigation/types';

export function AssistantChatScreen({ navigation, route }: ScreenProps<'AssistantChat'>) {
  return (
    <ChatView
      sessionId={route.params.sessionId}
      onStarted={sessionId => navigation.setParams({ sessionId })}
      onBack={navigation.goBack}
    />
  );
}
