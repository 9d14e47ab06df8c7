import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { PropsWithChildren } from 'react';

import { useContacts } from '../contacts/useContacts';
import { useContactUpdates } from '../contacts/useContactUpdates';
import { MessengerProvider, useUnreadCount } from '../messages/MessengerProvider';
import { ContactsScreen } from '../screens/ContactsScreen';
import { ConversationDetailsScreen } from '../screens/ConversationDetailsScreen';
import { MessagesScreen } from '../screens/MessagesScreen';
import { SafetyNumberScreen } from '../screens/SafetyNumberScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import type { FeatureRoutes } from './types';

export type MessagesParamList = {
  Contacts: undefined;
  Thread: { conversationId: string };
  ConversationDetails: { conversationId: string };
  SafetyNumber: { conversationId: string };
};

function useBadgeCount(): number {
  const invitationCount = useContacts().data?.receivedInvitations.length ?? 0;
  return useUnreadCount() + invitationCount;
}

function MessagesProvider({ children }: PropsWithChildren) {
  useContactUpdates();
  return <MessengerProvider>{children}</MessengerProvider>;
}

export const messagesRoutes: FeatureRoutes<MessagesParamList> = {
  screens: {
    Contacts: { component: ContactsScreen },
    Thread: { component: ThreadScreen },
    ConversationDetails: { component: ConversationDetailsScreen },
    SafetyNumber: { component: SafetyNumberScreen },
  },
  tab: {
    name: 'Messages',
    component: MessagesScreen,
    icon: MessageCircle,
    labelKey: 'messages.title',
    useBadgeCount,
  },
  Provider: MessagesProvider,
};
