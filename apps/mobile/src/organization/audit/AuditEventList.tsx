import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../components/QueryState';
import { useNextPage } from '../../components/useNextPage';
import { EmptyState, SectionLabel, SkeletonList, spacing } from '../../design';
import { formatDay } from '../../i18n/timeFormats';
import type { AuditEventView } from '../../protocol/types.gen';
import { AuditEventRow } from './AuditEventRow';
import { AuditEventSheet } from './AuditEventSheet';
import { useAuditEvents, type AuditFilter } from './useAuditLog';

export function AuditEventList({
  filter,
  onClearFilter,
}: {
  filter: AuditFilter;
  onClearFilter: () => void;
}) {
  const { t } = useTranslation();
  const query = useAuditEvents(filter);
  const nextPageProps = useNextPage(query);
  const [openEvent, setOpenEvent] = useState<AuditEventView | null>(null);
  const hasFilter = Object.values(filter).some(Boolean);

  function renderEvent({ item, index }: { item: AuditEventView; index: number }) {
    const day = formatDay(t, item.at);
    const previousEvent = query.data?.[index - 1];
    const startsDay = !previousEvent || formatDay(t, previousEvent.at) !== day;
    return (
      <View>
        {startsDay && <SectionLabel>{day}</SectionLabel>}
        <AuditEventRow event={item} onPress={() => setOpenEvent(item)} />
      </View>
    );
  }

  return (
    <>
      <QueryState
        query={query}
        skeleton={
          <View style={styles.gutter}>
            <SkeletonList rowCount={7} />
          </View>
        }
      >
        {events =>
          events.length === 0 ? (
            <EmptyState
              icon={ScrollText}
              title={t(hasFilter ? 'audit.noMatch' : 'audit.empty')}
              message={t(hasFilter ? 'audit.noMatchMessage' : 'audit.emptyMessage')}
              action={
                hasFilter ? { label: t('audit.filters.clear'), onPress: onClearFilter } : undefined
              }
            />
          ) : (
            <FlashList
              data={events}
              keyExtractor={event => event.id}
              renderItem={renderEvent}
              contentContainerStyle={styles.gutter}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshing={query.isRefetching}
              onRefresh={query.refetch}
              {...nextPageProps}
            />
          )
        }
      </QueryState>
      {openEvent && <AuditEventSheet event={openEvent} onClose={() => setOpenEvent(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
});
