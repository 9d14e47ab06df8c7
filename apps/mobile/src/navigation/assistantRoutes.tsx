import Sparkles from 'lucide-react-native/icons/sparkles';

import { AskAssistantScreen } from '../screens/AskAssistantScreen';
import { AssistantChatScreen } from '../screens/AssistantChatScreen';
import { AssistantConversationsScreen } from '../screens/AssistantConversationsScreen';
import { AssistantScreen } from '../screens/AssistantScreen';
import type { FeatureRoutes } from './types';

export type AssistantParamList = {
  AskAssistant: { sourceSessionId: string; summarize?: boolean };
  AssistantChat: { sessionId: string };
  AssistantConversations: undefined;
};

export const assistantRoutes: FeatureRoutes<AssistantParamList> = {
  screens: {
    AskAssistant: { component: AskAssistantScreen },
    AssistantChat: { component: AssistantChatScreen },
    AssistantConversations: { component: AssistantConversationsScreen },
  },
  tab: {
    name: 'Assistant',
    component: AssistantScreen,
    icon: Sparkles,
    labelKey: 'assistant.title',
  },
};
