import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet, Text } from '../../design';
import type { AuditEventView, Person } from '../../protocol/types.gen';
import { describeEvent } from './describeEvent';

function formatPerson(person: Person | null): string | null {
  return person && `${person.displayName}\n${person.email}`.trim();
}

/** Shows the operation and record as the CSV export does, so that an auditor can match them. */
export function AuditEventSheet({
  event,
  onClose,
}: {
  event: AuditEventView;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const fields = [
    ['time', DateTime.fromISO(event.at).toLocaleString(DateTime.DATETIME_FULL_WITH_SECONDS)],
    ['account', formatPerson(event.user) ?? t('audit.deletedAccount')],
    ['member', formatPerson(event.targetUser)],
    [
      'result',
      event.errorCode ? `${t('audit.failed')} (${event.errorCode})` : t('audit.succeeded'),
    ],
    ['operator', event.operator],
    ['reference', event.reference],
    ['operation', event.operation],
    ['record', event.targetId],
  ] as const;
  return (
    <Sheet visible title={describeEvent(t, event)} onClose={onClose}>
      {fields
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name} accessible>
            <Text variant="label" color="textTertiary">
              {t(`audit.fields.${name}`)}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Sheet>
  );
}
