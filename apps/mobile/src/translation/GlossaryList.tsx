import { FlashList } from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStyles,
  IconButton,
  Panel,
  SectionLabel,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../design';
import type { GlossaryEntryView } from '../protocol/types.gen';
import { useLanguages } from './useLanguages';

interface GlossaryListProps {
  /** Sorted by language pair. */
  entries: GlossaryEntryView[];
  onEdit: (entry: GlossaryEntryView) => void;
  onDelete: (entry: GlossaryEntryView) => void;
}

export function GlossaryList({ entries, onEdit, onDelete }: GlossaryListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getPairName } = useLanguages();

  function isFirstOfPair(entry: GlossaryEntryView, index: number) {
    const previous = entries[index - 1];
    return previous?.sourceLang !== entry.sourceLang || previous.targetLang !== entry.targetLang;
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.id}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text variant="meta" color="textSecondary">
          {t('glossary.intro')}
        </Text>
      }
      renderItem={({ item: entry, index }) => (
        <View style={styles.item}>
          {isFirstOfPair(entry, index) && (
            <SectionLabel>{getPairName(entry.sourceLang, entry.targetLang)}</SectionLabel>
          )}
          <Panel padded={false} style={styles.panel}>
            <Touchable onPress={() => onEdit(entry)} style={styles.terms}>
              <Text color="textSecondary" language={entry.sourceLang}>
                {entry.term}
              </Text>
              <Text variant="bodyStrong" language={entry.targetLang}>
                {entry.translation}
              </Text>
            </Touchable>
            <IconButton
              icon={Trash2}
              label={t('glossary.deleteLabel', { term: entry.term })}
              onPress={() => onDelete(entry)}
            />
          </Panel>
        </View>
      )}
    />
  );
}

const useStyles = createStyles(() => ({
  item: { gap: spacing.sm, paddingTop: spacing.sm },
  panel: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  terms: {
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
