import { foldText, type RosterField } from '@tenon/domain';
import { oneLine } from '../table/cells';
import { personFields, personNumber, type PersonPart, type Seat } from './words';

/** Someone as a line writes them. Either half may be empty, and neither is checked yet. */
export interface Contact {
  name: string;
  address: string;
}

/** The columns that describe one person. */
type Slot = Partial<Record<PersonPart, number>>;

/** "Tutor 2 e-mail" goes with "Tutor 2 name". Without numbers, the second address goes with the second name. */
export function slotsOf(seat: Seat, fields: (RosterField | null)[], headers: string[]): Slot[] {
  const slots = new Map<number, Slot>();
  const parts = Object.keys(personFields[seat]) as PersonPart[];
  fields.forEach((field, column) => {
    const part = parts.find((candidate) => personFields[seat][candidate] === field);
    if (!part) return;
    let number = seat === 'self' ? 1 : personNumber(headers[column]);
    while (slots.get(number)?.[part] !== undefined) number += 1;
    slots.set(number, { ...slots.get(number), [part]: column });
  });
  return [...slots].sort(([one], [other]) => one - other).map(([, slot]) => slot);
}

const nobody = /^([-–—?/.x0]*|n\/?[ac]|none|null|tb[acd]|unknown|aucune?|neant|inconnue?|a (definir|venir))$/;
const afterAnAddress = /(?=[\s;,|/:])(?<=@[^\s;,|/:]{1,255})[\s;,|/:]+(?:(?:and|et|&) )?(?=[^@]{1,500}@)/;
const namedAddress = /^(.{0,500}?) ?[<([] ?([^<>()[\]]{1,100}@[^<>()[\]]{1,255}?) ?[>)\]]$/;

/** Reads `a@x.org; b@x.org` and `"Martin, Léa" <lea@x.org>`. Mail parsers would take `lea martin@x.org` for a name and an address. */
function addressesIn(cell: string): Contact[] {
  return cell
    .split(afterAnAddress)
    .map((item) => oneLine(item).replace(/ ?[;,.]$/, ''))
    .filter(Boolean)
    .map((item) => {
      const [, name = '', address = item] = namedAddress.exec(item) ?? [];
      return {
        name: name.includes('@') ? '' : name.replace(/^(["'])(.*)\1$/, '$2'),
        address: address.normalize('NFKC').replace(/^mailto:/i, ''),
      };
    });
}

/** One name for each address, or none when they can't be matched up. */
function namesIn(cell: string, count: number): string[] {
  if (count === 1) return [oneLine(cell)];
  const splits = [/[;|/\n]| (?:and|et|&) /, /,| (?:and|et|&) /].map((separator) => cell.split(separator));
  return splits.find((names) => names.length === count)?.map((name) => name.trim()) ?? [];
}

/** A "Name" column beside "First name" sometimes holds the whole name. */
function joinNames(first = '', last = ''): string {
  return last.startsWith(`${first} `) || last.endsWith(` ${first}`) ? last : `${first} ${last}`.trim();
}

export function contactsIn(cells: string[], slot: Slot, seat: Seat): Contact[] {
  function cell(part: PersonPart): string {
    const text = cells[slot[part] ?? -1] ?? '';
    const mayBePlaceholder = seat !== 'self' && (part === 'email' || !cell('email'));
    return mayBePlaceholder && text.length < 12 && nobody.test(foldText(text)) ? '' : text;
  }

  if (!cell('email') && cell('name').includes('@')) return addressesIn(cell('name'));
  const contacts = cell('email') ? addressesIn(cell('email')) : [{ name: '', address: '' }];
  const [whole, first, last] = (['name', 'firstName', 'lastName'] as const).map((part) =>
    namesIn(cell(part), contacts.length),
  );
  return contacts
    .map(({ name, address }, index) => ({
      name: whole?.[index] || joinNames(first?.[index], last?.[index]) || name,
      address,
    }))
    .filter(({ name, address }) => name || address);
}

/** `marc.lefevre@x.org` gives `Marc Lefevre`. */
export function nameFromAddress(email: string): string {
  const words = email.slice(0, Math.min(email.indexOf('@'), 64)).split(/[._+]/);
  return (
    words
      .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
      .join(' ')
      .trim() || email.slice(0, 64)
  );
}

/** The same for "MARTIN, Léa" and "Lea Martin". */
export function nameKey(name: string): string {
  return foldText(name)
    .split(/[ ,-]+/)
    .sort()
    .join(' ');
}
