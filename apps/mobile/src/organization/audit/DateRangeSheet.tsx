import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipRow, SectionLabel, Sheet, TextField } from '../../design';
import { getRecentRange, isRecentRange, parseDay, type DateRange } from './dateRange';

const PRESET_DAY_COUNTS = [1, 7, 30];

interface DateRangeSheetProps {
  range?: DateRange;
  onSelect: (range?: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onSelect, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState(range ?? getRecentRange(30));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const days = { firstDay: parseDay(input.firstDay), lastDay: parseDay(input.lastDay) };

  function submitRange(): void {
    setIsSubmitted(true);
    const { firstDay, lastDay } = days;
    if (firstDay && lastDay) {
      onSelect(
        firstDay <= lastDay ? { firstDay, lastDay } : { firstDay: lastDay, lastDay: firstDay }
      );
    }
  }

  return (
    <Sheet
      visible
      title={t('audit.filters.date')}
      onClose={onClose}
      footer={<Button label={t('audit.filters.apply')} onPress={submitRange} />}
    >
      <ChipRow>
        <Chip label={t('audit.filters.anyTime')} selected={!range} onPress={() => onSelect()} />
        {PRESET_DAY_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('audit.filters.recentDays', { count })}
            selected={isRecentRange(range, count)}
            onPress={() => onSelect(getRecentRange(count))}
          />
        ))}
      </ChipRow>
      <SectionLabel>{t('audit.filters.customRange')}</SectionLabel>
      {(['firstDay', 'lastDay'] as const).map(name => (
        <TextField
          key={name}
          label={t(`audit.filters.${name}`)}
          keyboardType="numbers-and-punctuation"
          value={input[name]}
          error={isSubmitted && !days[name] ? t('audit.filters.invalidDay') : null}
          onChangeText={text => setInput(current => ({ ...current, [name]: text }))}
        />
      ))}
    </Sheet>
  );
}
