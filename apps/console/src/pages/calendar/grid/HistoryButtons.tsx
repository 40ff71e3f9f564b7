import { Button } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '../../../components/notify';
import type { Direction } from '../useHistory';
import type { PlannerEdits } from '../usePlannerEdits';
import { usePlannerWords } from '../usePlannerWords';
import classes from './grid.module.css';

export function HistoryButtons({ edits }: { edits: PlannerEdits }): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePlannerWords();

  function travel(direction: Direction, { target }: { target: EventTarget | null }): void {
    // In a dialog, the shortcut must not change the calendar that lies behind it.
    if ((target as Element).closest('[role=dialog]')) return;
    edits.travel(direction).catch((error) => notifyFailure(error, failures));
  }
  useHotkeys([
    ['mod+Z', (event) => travel('undo', event)],
    ['mod+shift+Z', (event) => travel('redo', event)],
  ]);

  return (['undo', 'redo'] as const).map((direction) => (
    <Button
      key={direction}
      variant="subtle"
      color="other"
      size="compact-md"
      className={classes.history}
      disabled={!edits.canTravel(direction)}
      onClick={(event) => travel(direction, event)}
    >
      {t(`calendar.${direction}`)}
    </Button>
  ));
}
