import { covers, hasDefaultTitle, positionIn, type Day, type Highlight } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import { HighlightSheet } from './HighlightSheet';
import { kindIcons } from './kindIcons';
import type { DueActivity } from './schedule';
import { useCalendarWords } from './useCalendarWords';

interface Props {
  highlight: Highlight;
  dues: DueActivity[];
  /** The day that it is listed under. */
  day?: Day;
  /** A tile that shows its first day, which the caption then need not repeat. */
  tile?: ReactNode;
}

const usualWorkingDays = 5;

/** A period, an exam or another highlight. A tap opens its sheet. */
export function HighlightRow({ highlight, dues, day, tile }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useCalendarWords();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const { kind, start, end, weekdays } = highlight;

  const caption = [
    tile ? !hasDefaultTitle(highlight) && t(`calendar.kinds.${kind}`) : words.range(highlight),
    start < end && tile && t('calendar.until', { day: dates.withWeekday(end) }),
    start < end && weekdays && weekdays.length < usualWorkingDays && words.weekdays(weekdays),
    start < end && day && t('calendar.dayOf', positionIn(highlight, day)),
    !day && start > today && (!tile || start === end) && dates.relative(start),
  ];
  return (
    <>
      <Row
        title={words.title(highlight)}
        caption={caption.filter(Boolean).join(' · ')}
        leading={tile ?? <IconSquare icon={kindIcons[kind]} tone={kind} />}
        chips={!!tile && covers(highlight, today) && <Chip label={t('calendar.now')} />}
        onPress={() => setOpen(true)}
      />
      {open && <HighlightSheet highlight={highlight} dues={dues} onDismiss={() => setOpen(false)} />}
    </>
  );
}
