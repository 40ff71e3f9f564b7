import {
  addDays,
  dayMoment,
  monthOf,
  monthRange,
  nearestWithin,
  rangeBetween,
  toDay,
  type Day,
  type DayRange,
} from '@tenon/domain';
import { useState, type HTMLAttributes, type KeyboardEvent, type PointerEvent } from 'react';

interface Options {
  /** The keyboard still moves from day to day. */
  readOnly: boolean;
  onChoose(range: DayRange): void;
  onClear(range: DayRange): void;
  onDropDue(id: string, day: Day): void;
}

interface DaySelection {
  /** The day that the keyboard is on. */
  cursor: Day;
  /** The days that are being dragged across, or extended over with Shift. */
  range: DayRange | undefined;
  gridProps: HTMLAttributes<HTMLElement>;
}

const moves: Record<string, (day: Day) => Day> = {
  ArrowLeft: (day) => addDays(day, -1),
  ArrowRight: (day) => addDays(day, 1),
  ArrowUp: (day) => toDay(dayMoment(day).subtract(1, 'month')),
  ArrowDown: (day) => toDay(dayMoment(day).add(1, 'month')),
  Home: (day) => monthOf(day),
  End: (day) => monthRange(day).end,
};

function dayAt(target: EventTarget | null): Day | undefined {
  return (target as Element | null)?.closest<HTMLElement>('[data-day]')?.dataset.day;
}

export function cellOf(day: Day): HTMLElement | null {
  return document.querySelector(`[role=gridcell][data-day="${day}"]`);
}

/** Choosing days in a grid whose cells have `data-day`, and dragging the marks in them that have `data-due`. */
export function useDaySelection(shown: DayRange, firstDay: Day, options: Options): DaySelection {
  const [position, setPosition] = useState(firstDay);
  const [anchor, setAnchor] = useState<Day>();
  const [drag, setDrag] = useState<{ dueId?: string }>();
  const cursor = nearestWithin(shown, position);
  const range = rangeBetween(drag?.dueId ? cursor : (anchor ?? cursor), cursor);

  function letGo(): void {
    setAnchor(undefined);
    setDrag(undefined);
  }

  function onPointerDown(event: PointerEvent): void {
    const day = dayAt(event.target);
    if (!day || event.button !== 0 || options.readOnly) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ dueId: (event.target as Element).closest<HTMLElement>('[data-due]')?.dataset.due });
    setAnchor(event.shiftKey ? cursor : day);
    setPosition(day);
  }

  const dayUnder = ({ clientX, clientY }: PointerEvent): Day =>
    dayAt(document.elementFromPoint(clientX, clientY)) ?? cursor;

  function onPointerUp(event: PointerEvent): void {
    if (!drag || !anchor) return;
    const day = dayUnder(event);
    if (drag.dueId && day !== anchor) options.onDropDue(drag.dueId, day);
    else options.onChoose(rangeBetween(anchor, day));
    letGo();
  }

  function onKeyDown(event: KeyboardEvent): void {
    const move = moves[event.key];
    const finish = {
      Enter: options.onChoose,
      ' ': options.onChoose,
      Delete: options.onClear,
      Backspace: options.onClear,
    }[event.key];
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (move || finish) event.preventDefault();
    if (move) {
      setAnchor(event.shiftKey ? (anchor ?? cursor) : undefined);
      cellOf(nearestWithin(shown, move(cursor)))?.focus();
    }
    if (!options.readOnly && !event.repeat) finish?.(range);
    if (finish || event.key === 'Escape' || event.key === 'Tab') letGo();
  }

  return {
    cursor,
    range: anchor ? range : undefined,
    gridProps: {
      onPointerDown,
      onPointerMove: (event) => drag && setPosition(dayUnder(event)),
      onPointerUp,
      onPointerCancel: letGo,
      onKeyDown,
      onFocus: ({ target }) => setPosition(dayAt(target) ?? cursor),
    },
  };
}
