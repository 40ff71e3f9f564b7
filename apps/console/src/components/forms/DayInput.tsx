import { DateInput, type DateInputProps } from '@mantine/dates';
import type { Day } from '@tenon/domain';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { Calendar } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

dayjs.extend(customParseFormat);

const shownFormat = 'D MMM YYYY';
const typedFormats = [shownFormat, 'D MMMM YYYY', 'DD/MM/YYYY', 'D/M/YYYY', 'D/MM/YYYY', 'YYYY-MM-DD'];

function parseDay(text: string, language: string): Day | null {
  const parsed = dayjs(text.trim(), typedFormats, language, true);
  return parsed.isValid() ? parsed.format('YYYY-MM-DD') : null;
}

/** A day, typed (day first) or picked. Its value is a `Day`, or null when it is empty. */
export function DayInput({ value, ...props }: DateInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <DateInput
      value={value || null}
      valueFormat={shownFormat}
      dateParser={(text) => parseDay(text, i18n.language)}
      placeholder={t('common.dayPlaceholder')}
      leftSection={<Calendar size={18} aria-hidden />}
      leftSectionPointerEvents="none"
      ariaLabels={{ nextMonth: t('common.nextMonth'), previousMonth: t('common.previousMonth') }}
      popoverProps={{ shadow: 'md' }}
      hideOutsideDates
      highlightToday
      {...props}
    />
  );
}
