import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import { EmptyState, Screen, SearchField, SkeletonPanels } from '../design';
import { getSegmentText, matchesQuery } from '../history/searchOffline';
import { SegmentCard } from '../history/SegmentCard';
import { usePhrasebook } from '../history/usePhrasebook';
import type { ScreenProps } from '../navigation/types';
import type { Phrase } from '../protocol/types.gen';

export function PhrasebookScreen({ navigation }: ScreenProps<'Phrasebook'>) {
  const { t } = useTranslation();
  const phrasebook = usePhrasebook();

  return (
    <Screen title={t('history.phrasebook.title')} onBack={navigation.goBack} scroll={false}>
      <QueryState query={phrasebook} skeleton={<SkeletonPanels lineCount={4} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Star}
              title={t('history.phrasebook.emptyTitle')}
              message={t('history.phrasebook.emptyMessage')}
              action={{
                label: t('history.emptyAction'),
                onPress: () => navigation.navigate('Text'),
              }}
            />
          ) : (
            <PhraseList phrases={items} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function PhraseList({ phrases }: { phrases: Phrase[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField label={t('history.phrasebook.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={phrases.filter(phrase => matchesQuery(getSegmentText(phrase.segment), query))}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={phrase => `${phrase.sessionId}:${phrase.segment.index}`}
        renderItem={({ item }) => <SegmentCard {...item} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('history.noMatchTitle')}
            message={t('history.phrasebook.noMatchMessage')}
          />
        }
      />
    </>
  );
}
