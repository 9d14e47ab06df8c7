import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../components/useErrorToast';
import { ListGroup, ListRow, SwitchRow, useConfirm } from '../../design';
import { enableConversationEncryptionMutation } from '../../protocol/@tanstack/react-query.gen';
import { useMessenger } from '../MessengerProvider';
import { isEncrypted, type Thread } from '../thread';
import { isVerified } from '../verification';

export function EncryptionSettings({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messenger = useMessenger();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { id: conversationId, requiresEncryption } = thread.conversation;
  const hasEncryption = isEncrypted(thread);
  const hasVerified = isVerified(thread, messenger.getIdentityKey());
  const enabledState = requiresEncryption ? 'required' : 'on';

  const encryption = useMutation({
    ...enableConversationEncryptionMutation(),
    onSuccess: conversation => messenger.store.setConversation(conversation),
    onError: showErrorToast,
  });

  async function enableEncryption(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('messages.encryption.confirmTitle'),
      message: t('messages.encryption.confirmMessage'),
      confirmLabel: t('messages.encryption.confirm'),
    });
    if (isConfirmed) {
      encryption.mutate({ path: { conversation_id: conversationId } });
    }
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={Lock}
        title={t('messages.encryption.title')}
        subtitle={t(`messages.encryption.${hasEncryption ? enabledState : 'off'}`)}
        value={hasEncryption}
        disabled={hasEncryption || encryption.isPending}
        onValueChange={enableEncryption}
      />
      {hasEncryption && (
        <ListRow
          chevron
          icon={hasVerified ? ShieldCheck : Shield}
          tone={hasVerified ? 'success' : 'primary'}
          title={t('messages.safety.title')}
          subtitle={t(`messages.safety.${hasVerified ? 'verified' : 'unverified'}`)}
          onPress={() => navigation.navigate('SafetyNumber', { conversationId })}
        />
      )}
    </ListGroup>
  );
}
