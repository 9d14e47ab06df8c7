import { useNavigation } from '@react-navigation/native';
import ListCollapse from 'lucide-react-native/icons/list-collapse';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../design';

/** Opens a new assistant conversation about the transcript of a Session. */
export function AskAssistantButtons({ sourceSessionId }: { sourceSessionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow>
      <Chip
        icon={ListCollapse}
        tone="primary"
        label={t('assistant.starters.names.summarize')}
        onPress={() => navigation.navigate('AskAssistant', { sourceSessionId, summarize: true })}
      />
      <Chip
        icon={Sparkles}
        tone="primary"
        label={t('assistant.askAboutThis')}
        onPress={() => navigation.navigate('AskAssistant', { sourceSessionId })}
      />
    </ChipRow>
  );
}
