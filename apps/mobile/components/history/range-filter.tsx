import { addDays, localDateSchema, type LocalDate } from '@shot-analysis/core';
import { useState } from 'react';
import { Button, DateField, DropDown, Sheet } from '@/components/ui';
import type { DateRange } from '@/hooks/use-history';
import { shotDay } from '@/utils/analysis-words';

const PRESET_DAYS = [7, 30, 90];

/** A number of days up to today, or the dates that the player chose. 0 is all time. */
export type RangeChoice = number | DateRange;

export function rangeOf(choice: RangeChoice, today: LocalDate): DateRange {
  if (typeof choice !== 'number') return choice;
  return choice === 0 ? {} : { from: addDays(today, 1 - choice) };
}

interface RangeFilterProps {
  value: RangeChoice;
  today: LocalDate;
  onChange: (choice: RangeChoice) => void;
}

function DatesSheet({ value, today, onChange, onClose }: RangeFilterProps & { onClose: () => void }) {
  const [dates, setDates] = useState({ from: addDays(today, -29), to: today, ...rangeOf(value, today) });
  const problemOf = (date: string) => (localDateSchema.safeParse(date).success ? undefined : 'Choose a date.');
  const fromError = problemOf(dates.from);
  const toError =
    problemOf(dates.to) ?? (dates.to < dates.from ? 'The last day cannot be before the first.' : undefined);

  function apply() {
    onChange(dates);
    onClose();
  }

  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Show shots" disabled={Boolean(fromError ?? toError)} onPress={apply} />}
    >
      <DateField
        label="First day"
        value={dates.from}
        max={today}
        error={fromError}
        onChange={(from) => setDates({ ...dates, from })}
      />
      <DateField
        label="Last day"
        value={dates.to}
        max={today}
        error={toError}
        onChange={(to) => setDates({ ...dates, to })}
      />
    </Sheet>
  );
}

export function RangeFilter(props: RangeFilterProps) {
  const { value, onChange } = props;
  const [choosingDates, setChoosingDates] = useState(false);
  const ownDates =
    typeof value === 'number'
      ? []
      : [{ value: 'dates', label: `${shotDay(value.from ?? '')} – ${shotDay(value.to ?? '')}` }];
  const options = [
    { value: 0, label: 'All time' },
    ...PRESET_DAYS.map((days) => ({ value: days, label: `Last ${days} days` })),
    ...ownDates,
    { value: 'choose', label: 'Choose dates…' },
  ];

  return (
    <>
      <DropDown<number | string>
        label="Dates"
        options={options}
        value={typeof value === 'number' ? value : 'dates'}
        onChange={(choice) => (typeof choice === 'number' ? onChange(choice) : setChoosingDates(true))}
      />
      {choosingDates && <DatesSheet {...props} onClose={() => setChoosingDates(false)} />}
    </>
  );
}
