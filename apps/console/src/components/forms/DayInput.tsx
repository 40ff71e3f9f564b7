import { DateInput, type DateInputProps } from '@mantine/dates';
import type { Day } from '@tenon/domain';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { Calendar } from 'iconsax-reactjs';
import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/organization';
import { dayPattern } from '../../i18n/useFormat';

dayjs.extend(customParseFormat);

const typedFormats = [dayPattern, 'D MMMM YYYY', 'D/M/YYYY', 'D/M/YY', 'D.M.YYYY', 'YYYY-M-D'];

function parseDay(text: string, language: string): Day | null {
  // British English writes “Sept”, where dayjs knows only “Sep”.
  const plain = text
    .trim()
    .replace(/\b0/g, '')
    .replace(/\bSept\b/, 'Sep');
  const parsed = dayjs(plain, typedFormats, language, true);
  return parsed.isValid() ? parsed.format('YYYY-MM-DD') : null;
}

/** A day, typed (day first) or picked. Its value is a `Day`, or null when it is empty. */
export function DayInput({ value, ...props }: DateInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();

  // Mantine would go back to the previous day in silence, and the form would save that.
  function dropUnreadable({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    if (value && !parseDay(currentTarget.value, i18n.language)) props.onChange?.(null);
  }

  function onKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key === 'Enter') dropUnreadable(event);
    // Escape closes the calendar before the dialog that holds it.
    if (event.key === 'Escape' && document.querySelector('[data-dates-dropdown]')) event.stopPropagation();
  }

  return (
    <DateInput
      value={value || null}
      valueFormat={dayPattern}
      dateParser={(text) => parseDay(text, i18n.language)}
      placeholder={t('common.dayPlaceholder')}
      leftSection={<Calendar size={18} aria-hidden />}
      leftSectionPointerEvents="none"
      ariaLabels={{ nextMonth: t('common.nextMonth'), previousMonth: t('common.previousMonth') }}
      popoverProps={{ shadow: 'md' }}
      hideOutsideDates
      // Mantine's own today is the browser's, which may not be the organization's.
      defaultDate={today}
      getDayProps={(day) => (day === today ? { 'aria-current': 'date' } : {})}
      onBlurCapture={dropUnreadable}
      onKeyDown={onKeyDown}
      {...props}
    />
  );
}
