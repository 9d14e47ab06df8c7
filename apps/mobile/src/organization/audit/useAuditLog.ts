import { utf8ToBytes } from '@noble/hashes/utils.js';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';

import { useMe } from '../../api/useMe';
import { useErrorToast } from '../../components/useErrorToast';
import { useServices } from '../../native/services';
import { exportAuditEvents, listAuditEvents, listAuditUsers } from '../../protocol/sdk.gen';
import type { AuditAction } from '../../protocol/types.gen';
import { toTimeBounds, type DateRange } from './dateRange';

const PAGE_SIZE = 50;
// Axios applies its timeout to the whole download.
const EXPORT_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\ufeff';

export interface AuditFilter {
  userId?: string;
  action?: AuditAction;
  range?: DateRange;
}

function buildQuery({ userId, action, range }: AuditFilter) {
  return { userId, action, ...(range && toTimeBounds(range)) };
}

export function useAuditEvents(filter: AuditFilter) {
  return useInfiniteQuery({
    queryKey: ['audit', filter],
    queryFn: async ({ pageParam: cursor }) =>
      (await listAuditEvents({ query: { ...buildQuery(filter), cursor, limit: PAGE_SIZE } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    gcTime: 0,
  });
}

/** Everyone in the organization's log, removed members included. No data without an organization. */
export function useAuditUsers() {
  const orgId = useMe().data?.orgId;
  return useQuery({
    queryKey: ['auditUsers', orgId],
    queryFn: async () => (await listAuditUsers()).data.items,
    enabled: Boolean(orgId),
    gcTime: 0,
  });
}

export function useAuditExport() {
  const { sharing } = useServices();
  const showErrorToast = useErrorToast();
  return useMutation({
    async mutationFn(filter: AuditFilter) {
      const { data: csv } = await exportAuditEvents({
        query: buildQuery(filter),
        // Leaves the CSV as text, and still parses an error's JSON body.
        responseType: undefined,
        timeout: EXPORT_TIMEOUT_MS,
      });
      await sharing.shareFile({
        name: `audit-log-${DateTime.now().toISODate()}.csv`,
        mimeType: 'text/csv',
        // Decoding the response drops the mark on some platforms, and Excel needs it.
        bytes: utf8ToBytes(csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv),
      });
    },
    onError: showErrorToast,
  });
}
