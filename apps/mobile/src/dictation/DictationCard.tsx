import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../design';
import { useServices } from '../native/services';
import { useDictation } from './useDictation';

function DictationStatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useDictation();
  return (
    <ListRow
      icon={MessageSquareText}
      tone={status === 'pending' ? 'warning' : 'primary'}
      title={t('dictation.title')}
      subtitle={t(`dictation.status.${status}`)}
      chevron
      onPress={() => navigation.navigate(status === 'off' ? 'DictationDisclosure' : 'Dictation')}
    />
  );
}

/** The entry on Home. Renders nothing on a platform without the bubble. */
export function DictationCard() {
  const { dictation } = useServices();
  return (
    dictation && (
      <ListGroup>
        <DictationStatusRow />
      </ListGroup>
    )
  );
}
