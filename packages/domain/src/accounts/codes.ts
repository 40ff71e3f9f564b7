/** Without 0, O, 1, I and L, nor the halves of 2/Z, 5/S, 8/B and U/V, which are misread for each other. */
export const codeAlphabet = 'ABCDEFGHJKMNPQRSTVWXYZ34679';
export const codeLength = 8;

export const codePurposes = ['invitation', 'reset'] as const;
export type CodePurpose = (typeof codePurposes)[number];

export const codeLifetimeHours: Record<CodePurpose, number> = { invitation: 14 * 24, reset: 1 };

/** A code as it is compared, whatever case, spaces, dashes and invisible marks it was typed or pasted with. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** A code, or the start of one, as `ABCD-EFGH`. A pasted one wins over the text around it, an older code included. */
export function formatCode(typed: string): string {
  const code = typed.match(/[A-Z0-9]{4}-[A-Z0-9]{4}/g)?.pop() ?? typed;
  return normalizeCode(code)
    .slice(0, codeLength)
    .replace(/^(.{4})(?=.)/, '$1-');
}
