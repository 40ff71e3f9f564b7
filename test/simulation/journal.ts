/**
 * All that the simulated users wrote. Each entry has a `mark` that appears nowhere else, a word or a photo's id,
 * by which it can be counted on the server and found on a phone.
 */
export class Journal {
  entries = [];

  add(phone, fields) {
    const number = this.entries.length + 1;
    const entry = { number, mark: `<${number}>`, phone, user: phone.person.user, saved: false, ...fields };
    this.entries.push(entry);
    return entry;
  }

  /** The entries whose marks are in this text, or anywhere in this value. */
  foundIn(value) {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return this.entries.filter(({ mark }) => text.includes(mark));
  }

  /** These need not be kept: their author gave them up, or the restored backup was older. */
  release(entries) {
    for (const entry of entries) entry.released = true;
  }
}
