import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListCollapse from 'lucide-react-native/icons/list-collapse';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconTile, ListGroup, ListRow, spacing, Text, useIsNarrowWindow } from '../design';
import { useLanguagePair } from '../translation/useLanguagePair';
import { useLanguages } from '../translation/useLanguages';

const STARTERS = [
  { name: 'write', icon: PenLine },
  { name: 'summarize', icon: ListCollapse },
  { name: 'analyze', icon: ChartNoAxesColumn },
  { name: 'practice', icon: GraduationCap },
] as const;

interface StartersProps {
  hasTranscript: boolean;
  onSelect: (prompt: string) => void;
}

export function Starters({ hasTranscript, onSelect }: StartersProps) {
  const { t } = useTranslation();
  const { spokenLang, targetLang } = useLanguagePair();
  const { getLanguageName } = useLanguages();
  const isNarrowWindow = useIsNarrowWindow();
  const names = { source: getLanguageName(spokenLang), target: getLanguageName(targetLang) };
  const group = hasTranscript ? 'transcript' : 'general';

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        {!isNarrowWindow && <IconTile icon={Sparkles} size={56} />}
        <Text role="heading" variant="translation" align="center">
          {t(`assistant.starters.${group}.title`)}
        </Text>
        <Text variant="meta" color="textSecondary" align="center">
          {t('assistant.caution')}
        </Text>
      </View>
      <ListGroup>
        {STARTERS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`assistant.starters.names.${name}`)}
            subtitle={t(`assistant.starters.${group}.${name}.hint`, names)}
            onPress={() => onSelect(t(`assistant.starters.${group}.${name}.prompt`, names))}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
