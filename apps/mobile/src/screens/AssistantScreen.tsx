import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatView } from '../assistant/ChatView';
import { IconButton } from '../design';

export function AssistantScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sessionId, setSessionId] = useState<string | null>(null);

  return (
    <ChatView
      sessionId={sessionId}
      onStarted={setSessionId}
      actions={
        <>
          {sessionId !== null && (
            <IconButton
              icon={SquarePen}
              label={t('assistant.newConversation')}
              onPress={() => setSessionId(null)}
            />
          )}
          <IconButton
            icon={MessagesSquare}
            label={t('assistant.conversations.title')}
            onPress={() => navigation.navigate('AssistantConversations')}
          />
        </>
      }
    />
  );
}
