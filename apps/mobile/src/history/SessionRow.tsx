import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../design';
import type { SessionSummary } from '../protocol/types.gen';
import { modeIcons } from './modeIcons';
import { useSessionFacts } from './useSessionFacts';

export function SessionRow({ session, time }: { session: SessionSummary; time: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useSessionFacts(session).join(' · ');

  return (
    <ListRow
      icon={modeIcons[session.mode]}
      tone={session.status === 'failed' ? 'warning' : 'primary'}
      title={session.title || t(`history.mode.${session.mode}`)}
      subtitle={session.mode === 'text' && session.preview ? session.preview : facts}
      value={time}
      numberOfLines={1}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
