import { Anchor, Group, NumberInput, Select } from '@mantine/core';
import { mondayToFriday } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdaysInput } from '../WeekdaysInput';
import type { RhythmForm } from './useRhythm';

const presets = (
  [
    [1, 1],
    [1, 2],
    [1, 3],
    [2, 2],
  ] as const
).map(([centerWeeks, companyWeeks]) => ({
  value: `${centerWeeks}/${companyWeeks}`,
  weeks: { centerWeeks, companyWeeks },
}));

export function PatternFields({ form }: { form: RhythmForm }): ReactNode {
  const { t } = useTranslation();
  const { pattern, centerWeeks, companyWeeks, centerDays, companyDays } = form.values;
  const [choice, setChoice] = useState(() => {
    const preset =
      pattern === 'weeks' && presets.find(({ value }) => value === `${centerWeeks}/${companyWeeks}`);
    return preset ? preset.value : pattern;
  });
  const [daysOpen, setDaysOpen] = useState(
    [centerDays, companyDays].some((days) => days.join() !== mondayToFriday.join()),
  );

  function choose(chosen: string): void {
    const next = chosen === 'weekdays' ? 'weekdays' : 'weeks';
    setChoice(chosen);
    form.setValues({
      pattern: next,
      ...presets.find(({ value }) => value === chosen)?.weeks,
      ...(next !== pattern && { centerDays: next === 'weeks' ? mondayToFriday : [1, 2] }),
    });
  }

  return (
    <>
      <Select
        label={t('calendar.rhythm.pattern')}
        data={[
          ...presets.map(({ value, weeks }) => ({
            value,
            label: t('calendar.rhythm.weeks', { count: weeks.centerWeeks, company: weeks.companyWeeks }),
          })),
          { value: 'weeks', label: t('calendar.rhythm.otherWeeks') },
          { value: 'weekdays', label: t('calendar.rhythm.weekdays') },
        ]}
        value={choice}
        onChange={(_, { value }) => choose(value)}
      />
      {choice === 'weeks' && (
        <Group grow gap="xs" align="flex-start">
          {(['centerWeeks', 'companyWeeks'] as const).map((name) => (
            <NumberInput
              key={name}
              label={t(`calendar.rhythm.${name}`)}
              min={1}
              allowDecimal={false}
              {...form.getInputProps(name)}
            />
          ))}
        </Group>
      )}
      {daysOpen || pattern === 'weekdays' ? (
        (['centerDays', 'companyDays'] as const).map((name) => (
          <WeekdaysInput key={name} label={t(`calendar.rhythm.${name}`)} {...form.getInputProps(name)} />
        ))
      ) : (
        <Anchor
          component="button"
          type="button"
          size="xs"
          fw={600}
          ta="left"
          mt={-4}
          onClick={() => setDaysOpen(true)}
        >
          {t('calendar.rhythm.workingDays')}
        </Anchor>
      )}
    </>
  );
}
