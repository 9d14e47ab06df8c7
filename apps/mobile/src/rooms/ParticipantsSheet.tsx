import { FlashList } from '@shopify/flash-list';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useErrorToast } from '../components/useErrorToast';
import {
  Avatar,
  Badge,
  IconButton,
  ListRow,
  Row,
  SectionLabel,
  Sheet,
  spacing,
  SwitchRow,
  useConfirm,
} from '../design';
import type { CaptionFeed } from '../meetings/captionFeed';
import type { ClientEventName, RoomParticipant, RoomView } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import { useLanguages } from '../translation/useLanguages';
import { formatRoomCode } from './roomCode';
import { useShareRoomCode } from './RoomInvitation';
import type { RoomSession } from './roomSession';

interface ParticipantsSheetProps {
  session: RoomSession;
  room: RoomView;
  feed: CaptionFeed;
  visible: boolean;
  onClose: () => void;
}

export function ParticipantsSheet({
  session,
  room,
  feed,
  visible,
  onClose,
}: ParticipantsSheetProps) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { getLanguageName } = useLanguages();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const shareCode = useShareRoomCode(room.code);
  const participants = useStore(session.store, state => state.participants);
  const partials = useStore(feed.store, log => log.partials);
  const isHost = room.hostId === userId;

  function sendCommand(event: ClientEventName, fields?: object) {
    session.request(event, fields).catch(error => {
      onClose();
      showErrorToast(error);
    });
  }

  async function confirmCommand(key: 'remove' | 'end', participant?: RoomParticipant) {
    // The sheet would cover the dialog.
    onClose();
    const isConfirmed = await confirm({
      title: t(`rooms.${key}.title`, { name: participant?.displayName ?? '' }),
      message: t(`rooms.${key}.message`),
      confirmLabel: t(`rooms.${key}.confirm`),
      destructive: true,
    });
    if (isConfirmed) sendCommand(`room:${key}`, { userId: participant?.userId });
  }

  function renderParticipant({ item: participant }: { item: RoomParticipant }) {
    const name = participant.displayName;
    const isSelf = participant.userId === userId;
    const isSpeaking = partials.some(({ speaker }) => speaker.id === participant.userId);
    const subtitleParts = [
      getLanguageName(participant.language),
      participant.userId === room.hostId && t('rooms.host'),
      isSelf && t('rooms.you'),
      participant.presence === 'disconnected' && t('rooms.reconnecting'),
    ];
    return (
      <ListRow
        leading={<Avatar name={name} tone={isSpeaking ? 'success' : 'primary'} />}
        title={name}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        numberOfLines={1}
        trailing={
          <Row gap="xs">
            {isSpeaking && <Badge tone="success" label={t('rooms.speaking')} />}
            {isHost && !isSelf && (
              <IconButton
                icon={UserMinus}
                label={t('rooms.remove.action', { name })}
                onPress={() => confirmCommand('remove', participant)}
              />
            )}
          </Row>
        }
      />
    );
  }

  const header = (
    <>
      <ListRow
        icon={Share2}
        title={t('rooms.shareCode')}
        value={formatRoomCode(room.code)}
        onPress={shareCode}
      />
      {isHost && (
        <>
          <SwitchRow
            icon={Lock}
            title={t('rooms.lock')}
            subtitle={t('rooms.lockHint')}
            value={room.isLocked}
            onValueChange={isLocked => sendCommand('room:lock', { isLocked })}
          />
          <ListRow
            icon={DoorClosed}
            tone="error"
            title={t('rooms.end.action')}
            onPress={() => confirmCommand('end')}
          />
        </>
      )}
      <SectionLabel>{t('rooms.participantCount', { count: participants.length })}</SectionLabel>
    </>
  );

  return (
    <Sheet scroll={false} visible={visible} title={t('rooms.participants')} onClose={onClose}>
      <FlashList
        data={participants}
        keyExtractor={participant => participant.userId}
        renderItem={renderParticipant}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.gutter } });
