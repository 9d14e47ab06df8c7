import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Chip, ChipRow, spacing } from '../../design';
import { zAuditAction } from '../../protocol/zod.gen';
import { ChoiceSheet } from './ChoiceSheet';
import { formatRange } from './dateRange';
import { DateRangeSheet } from './DateRangeSheet';
import { useAuditUsers, type AuditFilter } from './useAuditLog';

type FilterName = 'member' | 'action' | 'date';

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const members = useAuditUsers().data;
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const closeSheet = () => setOpenFilter(null);

  function applyChange(change: AuditFilter): void {
    closeSheet();
    onChange({ ...filter, ...change });
  }

  function renderChip(name: FilterName, valueLabel?: string) {
    const title = t(`audit.filters.${name}`);
    return (
      <Chip
        label={valueLabel ?? title}
        accessibilityLabel={valueLabel ? `${title}: ${valueLabel}` : title}
        trailingIcon={ChevronDown}
        selected={valueLabel !== undefined}
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  return (
    <ChipRow style={styles.bar}>
      {members &&
        renderChip('member', members.find(member => member.id === filter.userId)?.displayName)}
      {renderChip('action', filter.action && t(`audit.actions.${filter.action}`))}
      {renderChip('date', filter.range && formatRange(filter.range))}
      {openFilter === 'member' && members && (
        <ChoiceSheet
          title={t('audit.filters.member')}
          choices={[
            { value: undefined, title: t('audit.filters.everyone'), icon: Users },
            ...members.map(({ id, displayName, email }) => ({
              value: id,
              title: displayName,
              subtitle: email,
              leading: <Avatar name={displayName} />,
            })),
          ]}
          selectedValue={filter.userId}
          onSelect={userId => applyChange({ userId })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'action' && (
        <ChoiceSheet
          title={t('audit.filters.action')}
          choices={[
            { value: undefined, title: t('audit.filters.anyAction') },
            ...zAuditAction.options.map(value => ({ value, title: t(`audit.actions.${value}`) })),
          ]}
          selectedValue={filter.action}
          onSelect={action => applyChange({ action })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'date' && (
        <DateRangeSheet
          range={filter.range}
          onSelect={range => applyChange({ range })}
          onClose={closeSheet}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: spacing.gutter } });
