import { Box, Center, Checkbox, Menu, Portal } from '@mantine/core';
import {
  covers,
  daysIn,
  defaultTitles,
  isWithin,
  mondayToFriday,
  periodKinds,
  weekdayOf,
  type Day,
  type DayRange,
} from '@tenon/domain';
import { Edit, Eraser } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { DueGlyph, KindSwatch } from '../marks';
import type { HighlightValues, Plan, Task } from '../plan';
import { usePlannerWords } from '../usePlannerWords';
import { cellOf } from './useDaySelection';

interface DaysMenuProps {
  plan: Plan;
  range: DayRange;
  /** The day that it opens beside. */
  at: Day;
  onMark(period: HighlightValues): void;
  onClear(): void;
  onTask(task: Task): void;
  onClose(): void;
}

/** A wide selection touches too many highlights to list them. A single day lists all of its own. */
const mostListed = 4;
const isWeekend = (day: Day): boolean => !mondayToFriday.includes(weekdayOf(day));

/** What can be done with the chosen days, and with what is already on them. */
export function DaysMenu({ plan, range, at, onMark, onClear, onTask, onClose }: DaysMenuProps): ReactNode {
  const { t } = useTranslation();
  const words = usePlannerWords();
  const dates = useFormat().dayRange(range.start, range.end);
  const [place] = useState(() => {
    const { left = 0, top = 0, width, height } = cellOf(at)?.getBoundingClientRect() ?? {};
    return { left: left + scrollX, top: top + scrollY, width, height };
  });
  const [weekends, setWeekends] = useState(isWeekend(range.start) || isWeekend(range.end));

  const days = daysIn(range);
  const mixed = days.some(isWeekend) && !days.every(isWeekend);
  const span = { ...range, weekdays: mixed && !weekends ? mondayToFriday : null };
  const highlights = plan.highlights.filter((highlight) => days.some((day) => covers(highlight, day)));
  const dues = plan.dues.filter(({ dueDate }) => isWithin(range, dueDate));
  const listed = days.length === 1 || highlights.length + dues.length <= mostListed;

  function close(): void {
    cellOf(at)?.focus();
    onClose();
  }

  return (
    <Portal>
      <Menu
        opened
        onClose={close}
        position="bottom-start"
        width="17rem"
        withinPortal={false}
        returnFocus={false}
        clickOutsideEvents={['pointerdown']}
      >
        <Menu.Target>
          <Box pos="absolute" aria-hidden aria-label={dates} style={{ ...place, pointerEvents: 'none' }} />
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{dates}</Menu.Label>
          {periodKinds.map((kind) => (
            <Menu.Item
              key={kind}
              leftSection={<KindSwatch kind={kind} />}
              onClick={() => onMark({ ...span, kind, title: defaultTitles[words.language][kind] })}
            >
              {t(`calendar.menu.${kind}`)}
            </Menu.Item>
          ))}
          {(['exam', 'other'] as const).map((kind) => (
            <Menu.Item
              key={kind}
              leftSection={<KindSwatch kind={kind} />}
              onClick={() => onTask({ name: 'highlight', highlight: { ...span, kind, title: '' } })}
            >
              {t(`calendar.menu.${kind}`)}
            </Menu.Item>
          ))}
          {mixed && (
            <Menu.Item
              renderRoot={(props) => <button {...props} role="menuitemcheckbox" aria-checked={weekends} />}
              closeMenuOnClick={false}
              leftSection={<Checkbox.Indicator checked={weekends} size="18" radius={6} />}
              onClick={() => setWeekends(!weekends)}
            >
              {t('calendar.menu.weekends')}
            </Menu.Item>
          )}
          {highlights.length + dues.length > 0 && <Menu.Divider />}
          {listed &&
            highlights.map((highlight) => (
              <Menu.Item
                key={highlight.id}
                leftSection={<Edit size={18} aria-hidden />}
                onClick={() => onTask({ name: 'highlight', highlight })}
              >
                {t('calendar.menu.edit', { title: words.title(highlight) })}
              </Menu.Item>
            ))}
          {listed &&
            dues.map(({ id, title, mark }) => (
              <Menu.Item
                key={id}
                leftSection={
                  <Center w={18}>
                    <DueGlyph mark={mark} />
                  </Center>
                }
                onClick={() => onTask({ name: 'due', id })}
              >
                {t('calendar.menu.move', { title })}
              </Menu.Item>
            ))}
          {highlights.length > 0 && (
            <Menu.Item color="late" leftSection={<Eraser size={18} aria-hidden />} onClick={onClear}>
              {t('calendar.menu.clear')}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
    </Portal>
  );
}
