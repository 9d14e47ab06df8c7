import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ListRow, SectionLabel, SkeletonList } from '../design';
import { listRoomsOptions } from '../protocol/@tanstack/react-query.gen';
import { formatRoomCode } from './roomCode';

/** The open rooms that the user hosts or has attended. Renders nothing if there are none. */
export function RejoinableRooms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rooms, isFetching, refetch } = useQuery(listRoomsOptions());

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  if (!rooms) {
    return isFetching ? (
      <SkeletonList rowCount={1} />
    ) : (
      <Banner
        tone="error"
        message={t('rooms.listFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (rooms.items.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('rooms.yourRooms')}</SectionLabel>
      <View>
        {rooms.items.map(room => (
          <ListRow
            key={room.id}
            chevron
            icon={Users}
            title={t('rooms.roomTitle', { code: formatRoomCode(room.code) })}
            subtitle={t(`rooms.status.${room.isLocked ? 'locked' : room.state}`)}
            onPress={() => navigation.navigate('Room', { code: room.code })}
          />
        ))}
      </View>
    </>
  );
}
