import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '../components/QueryState';
import {
  createStyles,
  EmptyState,
  Icon,
  ListRow,
  SearchField,
  SectionLabel,
  Sheet,
  spacing,
} from '../design';
import { buildLanguageList } from './languageList';
import { CapabilityLegend, LanguageRow } from './LanguageRow';
import { DETECT_LANGUAGE, useRecentLanguages } from './useLanguagePair';
import { useLanguages, type LanguageCapability } from './useLanguages';

export interface LanguageChoicesProps {
  selected?: string;
  /** Lists the languages that can be translated from, or else into. Defaults to `target`. */
  side?: 'source' | 'target';
  /** Languages without it are listed last, under their own heading. */
  preferredCapability?: LanguageCapability;
  allowDetect?: boolean;
  onSelect: (code: string) => void;
}

interface LanguagePickerProps extends LanguageChoicesProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** Closes itself after `onSelect`. */
export function LanguagePicker({ visible, title, onClose, ...props }: LanguagePickerProps) {
  function selectLanguage(code: string) {
    props.onSelect(code);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      scroll={false}
      footer={<CapabilityLegend />}
    >
      <LanguageChoices {...props} onSelect={selectLanguage} />
    </Sheet>
  );
}

export function LanguageChoices({
  selected,
  side = 'target',
  preferredCapability,
  allowDetect = false,
  onSelect,
}: LanguageChoicesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query: languagesQuery, languages } = useLanguages();
  const { recentLanguages } = useRecentLanguages();
  const [query, setQuery] = useState('');

  const choices = languages.filter(
    language =>
      language.awaitingApproval ||
      (side === 'source' ? language.textSource || language.speechIn : language.textTarget)
  );
  const items = buildLanguageList(choices, {
    query,
    recentCodes: recentLanguages,
    preferredCapability,
  });
  const isDetectSelected = selected === DETECT_LANGUAGE;
  const detectRow = (
    <ListRow
      icon={ScanSearch}
      title={t('languages.detectTitle')}
      subtitle={t('languages.detectHint')}
      selected={isDetectSelected}
      trailing={isDetectSelected && <Icon icon={Check} color="primary" size={18} />}
      onPress={() => onSelect(DETECT_LANGUAGE)}
    />
  );

  return (
    <View style={styles.content}>
      <SearchField label={t('languages.search')} value={query} onChangeText={setQuery} />
      <QueryState query={languagesQuery}>
        {() => (
          <FlashList
            data={items}
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            getItemType={item => item.type}
            keyExtractor={item =>
              item.type === 'heading' ? item.section : `${item.section}:${item.language.code}`
            }
            ListHeaderComponent={allowDetect && query === '' ? detectRow : null}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('languages.noMatchTitle')}
                message={t('languages.noMatchMessage')}
              />
            }
            renderItem={({ item }) =>
              item.type === 'heading' ? (
                <SectionLabel>{t(`languages.section.${item.section}`)}</SectionLabel>
              ) : (
                <LanguageRow
                  language={item.language}
                  selected={item.language.code === selected}
                  onPress={() => onSelect(item.language.code)}
                />
              )
            }
          />
        )}
      </QueryState>
    </View>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  list: { paddingBottom: spacing.md },
}));
