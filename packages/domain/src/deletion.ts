const forSupervisors = { erased: ['account', 'pairings'], kept: ['messages', 'entries'] } as const;

/** What an executed deletion does, by role, so that the person and the admin are told the same. */
export const deletionEffects = {
  apprentice: { erased: ['account', 'booklet', 'record'], kept: ['messages', 'levels'] },
  tutor: forSupervisors,
  referent: forSupervisors,
  admin: { erased: ['account'], kept: [] },
} as const;
