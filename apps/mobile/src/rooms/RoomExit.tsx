import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ApiError, useErrorMessage } from '../api/errors';
import { Button, EmptyState, Screen } from '../design';
import { TranscriptButton } from '../meetings/TranscriptButton';
import { formatRoomCode } from './roomCode';

const ICONS = {
  room_left: DoorOpen,
  room_ended: DoorClosed,
  room_locked: Lock,
  room_full: Users,
  room_moved: Smartphone,
  room_not_found: SearchX,
  room_removed: UserMinus,
} satisfies Record<string, LucideIcon>;
const PERMANENT_EXIT_CODES = ['room_ended', 'room_not_found', 'room_removed'];

function isRoomExitCode(exitCode: string): exitCode is keyof typeof ICONS {
  return exitCode in ICONS;
}

interface RoomExitProps {
  code: string;
  exitCode: string;
  /** Set if the user has a transcript of the room. */
  transcriptRoomId?: string;
  onRejoin: () => void;
}

/** Explains why the user is not, or no longer, in the room. */
export function RoomExit({ code, exitCode, transcriptRoomId, onRejoin }: RoomExitProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const wasInRoom = exitCode === 'room_left' || exitCode === 'room_moved';
  return (
    <Screen
      title={t('rooms.roomTitle', { code: formatRoomCode(code) })}
      onBack={navigation.goBack}
      footer={
        <>
          {transcriptRoomId && <TranscriptButton meetingId={transcriptRoomId} />}
          {!PERMANENT_EXIT_CODES.includes(exitCode) && (
            <Button
              variant="tonal"
              label={t(wasInRoom ? 'rooms.rejoin' : 'common.retry')}
              onPress={onRejoin}
            />
          )}
          <Button variant="outline" label={t('common.close')} onPress={navigation.goBack} />
        </>
      }
    >
      {isRoomExitCode(exitCode) ? (
        <EmptyState
          icon={ICONS[exitCode]}
          title={t(`rooms.exits.${exitCode}.title`)}
          message={t(`rooms.exits.${exitCode}.message`)}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title={t('rooms.joinFailed')}
          message={getErrorMessage(new ApiError(exitCode))}
        />
      )}
    </Screen>
  );
}
