import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextActions } from '../components/useTextActions';
import {
  Button,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Panel,
  Screen,
  spacing,
  StatusPill,
  Text,
} from '../design';
import { useMessenger } from '../messages/MessengerProvider';
import type { Thread } from '../messages/thread';
import { getSafetyNumber, isVerified, markVerified } from '../messages/verification';
import { ThreadLoader } from '../messages/views/ThreadLoader';
import type { ScreenProps } from '../navigation/types';

function SafetyNumberContent({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messenger = useMessenger();
  const { copyText } = useTextActions();
  const { id: conversationId, me, peer } = thread.conversation;
  const identityKey = messenger.getIdentityKey();
  const safetyNumber = getSafetyNumber(thread.conversation, identityKey);
  const hasVerified = isVerified(thread, identityKey);

  function toggleVerification(): void {
    messenger.store.update(conversationId, current =>
      hasVerified ? { ...current, verifiedSafetyNumber: null } : markVerified(current, identityKey)
    );
  }

  return (
    <Screen
      title={t('messages.safety.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton icon={Copy} label={t('common.copy')} onPress={() => copyText(safetyNumber)} />
      }
      footer={
        <Button
          variant={hasVerified ? 'outline' : 'primary'}
          label={hasVerified ? t('messages.safety.clear') : t('messages.safety.mark')}
          onPress={toggleVerification}
        />
      }
    >
      <View style={styles.status}>
        <IconTile
          icon={hasVerified ? ShieldCheck : Shield}
          tone={hasVerified ? 'success' : 'primary'}
          size={64}
        />
        <View>
          <StatusPill
            tone={hasVerified ? 'success' : 'neutral'}
            label={t(`messages.safety.${hasVerified ? 'verified' : 'unverified'}`)}
          />
        </View>
      </View>
      <Panel accessible role="img" aria-label={safetyNumber} style={styles.number}>
        {safetyNumber.split(' ').map((group, index) => (
          <Text key={index} variant="header" align="center" style={styles.group}>
            {group}
          </Text>
        ))}
      </Panel>
      <Text color="textSecondary">{t('messages.safety.help', { name: peer.displayName })}</Text>
      <ListGroup>
        {[me, peer].map(member => (
          <ListRow
            key={member.userId}
            icon={Smartphone}
            title={member === me ? t('messages.safety.you') : member.displayName}
            value={t('messages.safety.devices', { count: member.devices.length })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function SafetyNumberScreen({ route }: ScreenProps<'SafetyNumber'>) {
  return (
    <ThreadLoader conversationId={route.params.conversationId}>
      {thread => <SafetyNumberContent thread={thread} />}
    </ThreadLoader>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  number: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  group: {
    minWidth: '33%',
    paddingVertical: spacing.sm,
    flexGrow: 1,
    fontVariant: ['tabular-nums'],
    letterSpacing: 1.5,
  },
});
