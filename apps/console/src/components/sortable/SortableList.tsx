import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { HamburgerMenu } from 'iconsax-reactjs';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './sortable.module.css';

interface SortableListProps {
  label: string;
  ids: string[];
  onMove(move: { from: number; to: number }): void;
  children: ReactNode;
}

const keyboard = { coordinateGetter: sortableKeyboardCoordinates, scrollBehavior: 'auto' } as const;

/** A list of `SortableItem`s, reordered by dragging their handles or with the space bar and the arrows. */
export function SortableList({ label, ids, onMove, children }: SortableListProps): ReactNode {
  const { t } = useTranslation();
  const sensors = useSensors(useSensor(PointerSensor), useSensor(KeyboardSensor, keyboard));
  // A new array, even of the same ids, would redraw every item.
  const order = JSON.stringify(ids);
  const items = useMemo(() => JSON.parse(order) as string[], [order]);
  const indexOf = ({ id }: { id: UniqueIdentifier }) => ids.indexOf(String(id));
  const announcements: Announcements = {
    onDragStart: () => t('common.sortable.pickedUp'),
    onDragOver: ({ active, over }) =>
      t('common.sortable.over', { position: indexOf(over ?? active) + 1, total: ids.length }),
    onDragEnd: ({ active, over }) => t('common.sortable.dropped', { position: indexOf(over ?? active) + 1 }),
    onDragCancel: () => t('common.sortable.cancelled'),
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements, screenReaderInstructions: { draggable: t('common.sortable.how') } }}
      onDragEnd={({ active, over }) => over && onMove({ from: indexOf(active), to: indexOf(over) })}
    >
      <SortableContext items={items} strategy={verticalListSortingStrategy}>
        <ol aria-label={label} className={classes.list}>
          {children}
        </ol>
      </SortableContext>
    </DndContext>
  );
}

const grip = <HamburgerMenu size={16} aria-hidden />;

interface SortableItemProps extends ComponentProps<'li'> {
  id: string;
  name: string;
}

export function SortableItem({ id, name, className = '', children, ...item }: SortableItemProps): ReactNode {
  const { t } = useTranslation();
  const sortable = useSortable({ id, attributes: { roleDescription: t('common.sortable.handle') } });
  return (
    <li
      ref={sortable.setNodeRef}
      className={`${classes.item} ${className}`}
      data-dragged={sortable.isDragging || undefined}
      style={{ transform: `translateY(${sortable.transform?.y ?? 0}px)`, transition: sortable.transition }}
      {...item}
    >
      <button
        type="button"
        ref={sortable.setActivatorNodeRef}
        className={classes.handle}
        aria-label={t('common.sortable.reorder', { name })}
        {...sortable.attributes}
        {...sortable.listeners}
      >
        {grip}
      </button>
      {children}
    </li>
  );
}
