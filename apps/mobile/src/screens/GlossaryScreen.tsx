import BookA from 'lucide-react-native/icons/book-a';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import { useErrorToast } from '../components/useErrorToast';
import { Button, EmptyState, Screen, SkeletonPanels, useConfirm, useToast } from '../design';
import type { ScreenProps } from '../navigation/types';
import type { GlossaryEntryView } from '../protocol/types.gen';
import { GlossaryEntrySheet } from '../translation/GlossaryEntrySheet';
import { GlossaryList } from '../translation/GlossaryList';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import {
  useDeleteGlossaryEntry,
  useGlossary,
  type GlossaryDraft,
} from '../translation/useGlossary';
import { useLanguagePair } from '../translation/useLanguagePair';

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { spokenLang, targetLang } = useLanguagePair();
  const glossaryQuery = useGlossary();
  const deleteMutation = useDeleteGlossaryEntry();
  const emptyDraft = { sourceLang: spokenLang, targetLang, term: '', translation: '' };
  // The draft outlives the sheet, so that closing it by accident loses nothing.
  const [draft, setDraft] = useState<GlossaryDraft>(emptyDraft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addEntry() {
    setDraft(
      draft.id === undefined ? { ...draft, sourceLang: spokenLang, targetLang } : emptyDraft
    );
    setIsSheetOpen(true);
  }

  function editEntry(entry: GlossaryEntryView) {
    setDraft(draft.id === entry.id ? draft : entry);
    setIsSheetOpen(true);
  }

  function finishEditing() {
    setIsSheetOpen(false);
    setDraft(emptyDraft);
    showToast(t('glossary.saved'));
  }

  async function deleteEntry(entry: GlossaryEntryView) {
    const isConfirmed = await confirm({
      title: t('glossary.deleteTitle', { term: entry.term }),
      message: t('glossary.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(entry.id, {
        onSuccess: () => showToast(t('glossary.deleted')),
        onError: showErrorToast,
      });
    }
  }

  return (
    <Screen
      title={t('glossary.title')}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <>
          <LanguagePairBar allowDetect={false} />
          <Button icon={Plus} label={t('glossary.add')} onPress={addEntry} />
        </>
      }
    >
      <QueryState query={glossaryQuery} skeleton={<SkeletonPanels />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={BookA}
              title={t('glossary.emptyTitle')}
              message={t('glossary.emptyMessage')}
            />
          ) : (
            <GlossaryList entries={items} onEdit={editEntry} onDelete={deleteEntry} />
          )
        }
      </QueryState>
      <GlossaryEntrySheet
        visible={isSheetOpen}
        draft={draft}
        onChange={setDraft}
        onSaved={finishEditing}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
