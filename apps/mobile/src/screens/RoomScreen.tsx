import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { refreshMe } from '../api/useMe';
import { Chip, HeaderPill, Row, Screen, SkeletonList, StatusPill, useConfirm } from '../design';
import { OwnLanguageChip } from '../meetings/OwnLanguageChip';
import { TranslatedAudioChip } from '../meetings/TranslatedAudioChip';
import { useCaptionActivity } from '../meetings/useCaptionActivity';
import { useEagerReconnect } from '../meetings/useEagerReconnect';
import { useOwnLanguage } from '../meetings/useOwnLanguage';
import { useTranslatedAudio } from '../meetings/useTranslatedAudio';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/types';
import { ParticipantsSheet } from '../rooms/ParticipantsSheet';
import { RoomCaptions } from '../rooms/RoomCaptions';
import { formatRoomCode } from '../rooms/roomCode';
import { RoomComposer } from '../rooms/RoomComposer';
import { RoomExit } from '../rooms/RoomExit';
import { RoomSession } from '../rooms/roomSession';
import { useAccount } from '../state/account';

export function RoomScreen({ navigation, route }: ScreenProps<'Room'>) {
  const { t } = useTranslation();
  const { code } = route.params;
  const { realtime, userId } = useAccount();
  const { keepAwake } = useServices();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const ownLanguage = useOwnLanguage().language;
  const [session] = useState(() => new RoomSession(realtime, userId, code));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { room, participants, feed, language, isAttached, exitCode } = useStore(session.store);
  const isInRoom = room !== null && exitCode === null;
  const isActive = useIsFocused() && isInRoom;
  const translatedAudio = useTranslatedAudio({
    mode: 'room',
    feed: isActive ? feed : null,
    language,
    phi: room?.phi ?? true,
  });

  useCaptionActivity(feed);
  useEagerReconnect(isInRoom);

  useEffect(() => {
    // The language can change on another device, which must not undo an exit on this one.
    const state = session.store.getState();
    if (!state.room || !state.exitCode) session.join(ownLanguage);
  }, [ownLanguage, session]);

  useEffect(
    () => () => void session.leave().then(() => refreshMe(queryClient)),
    [queryClient, session]
  );

  useEffect(() => {
    if (!isActive) return;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isActive, keepAwake]);

  usePreventRemove(isInRoom, async () => {
    const isConfirmed = await confirm({
      title: t('rooms.leave.title'),
      message: t('rooms.leave.message'),
      confirmLabel: t('rooms.leave.confirm'),
    });
    if (isConfirmed) await session.leave();
  });

  if (exitCode) {
    const hasTranscript = exitCode !== 'room_moved' && feed?.store.getState().captions.length;
    return (
      <RoomExit
        code={code}
        exitCode={exitCode}
        transcriptRoomId={hasTranscript ? room?.id : undefined}
        onRejoin={() => session.join(ownLanguage)}
      />
    );
  }

  const header = {
    title: t('rooms.roomTitle', { code: formatRoomCode(code) }),
    onBack: navigation.goBack,
  };
  if (!room || !feed) {
    return (
      <Screen {...header}>
        <SkeletonList />
      </Screen>
    );
  }

  const status = room.isLocked ? 'locked' : room.state;
  return (
    <Screen
      {...header}
      scroll={false}
      actions={
        <HeaderPill>
          <Chip
            icon={Users}
            label={String(participants.length)}
            accessibilityLabel={t('rooms.participantCount', { count: participants.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        </HeaderPill>
      }
      footer={
        <>
          <Row justify="center">
            <TranslatedAudioChip {...translatedAudio} />
          </Row>
          <RoomComposer
            session={session}
            roomId={room.id}
            language={language}
            isAttached={isAttached}
          />
        </>
      }
    >
      <Row wrap justify="space-between">
        {isAttached ? (
          <StatusPill
            label={t(`rooms.status.${status}`)}
            tone={room.state === 'live' ? 'success' : 'primary'}
          />
        ) : (
          <StatusPill label={t('rooms.reconnecting')} tone="warning" />
        )}
        <OwnLanguageChip />
      </Row>
      <RoomCaptions feed={feed} code={room.code} language={language} />
      <ParticipantsSheet
        session={session}
        room={room}
        feed={feed}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
