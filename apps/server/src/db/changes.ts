import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../http/refusal';

/**
 * The part of an edit that differs from the row, since a script may send a whole record back.
 * The `fixed` fields may come along, but only as they are.
 */
export function changesTo<Edit extends object, Fixed extends keyof Edit & string>(
  row: Record<keyof NoInfer<Edit>, unknown>,
  edit: Edit,
  fixed: Fixed[],
): Partial<Omit<Edit, Fixed>> {
  const changes = Object.fromEntries(
    Object.entries(edit).filter(([field, value]) => !isDeepStrictEqual(value, row[field as keyof Edit])),
  );
  const moved = fixed.find((field) => field in changes);
  if (moved) throw new Refusal('wrong_state', `${moved}: this cannot change. Create a new record instead.`);
  return changes as Partial<Edit>;
}
