import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE, ListRow } from '../design';
import type { SessionSummary } from '../protocol/types.gen';
import { modeIcons } from './modeIcons';
import { useSessionMetadata } from './useSessionMetadata';

export function SessionRow({ session, time }: { session: SessionSummary; time: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const metadata = useSessionMetadata(session).join(' · ');

  return (
    <ListRow
      icon={modeIcons[session.mode]}
      tone={session.status === 'failed' ? 'warning' : 'primary'}
      title={session.title || t(`history.mode.${session.mode}`)}
      subtitle={session.mode === 'text' && session.preview ? session.preview : metadata}
      value={time}
      numberOfLines={fontScale > LIMITED_FONT_SCALE ? 2 : 1}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
