import type { Language } from '@tenon/domain';

const en = {
  locale: 'en-GB',
  firstOfMonth: '1',
  title: 'Apprenticeship record',
  issuedOn: (day: string): string => `Issued on ${day}`,
  statement: (cohort: string, start: string, end: string): string =>
    `Enrolled as an apprentice in “${cohort}” from ${start} to ${end}. ` +
    'This record gives the skills assessed and the activities validated during that training.',
  facts: { cohort: 'Training', framework: 'Skills framework', company: 'Company', dates: 'Training dates' },
  endedEarly: 'Contract ended on',
  roles: { apprentice: 'Self-assessed', tutor: 'Company tutor', referent: 'Training referent' },
  skillsAcquired: 'Skills acquired',
  activitiesValidated: 'Activities validated',
  share: (done: number, total: number): string => `${done} of ${total}`,
  scale: 'The scale',
  levels: ['Not started', 'Discovering', 'With help', 'On their own', 'Can show others'],
  rule: (level: number): string =>
    `Acquired: the latest level from the tutor, or from the referent, is ${level} or more.`,
  skills: 'Skills',
  skill: 'Skill',
  blockShare: (done: number, total: number): string => `${done} of ${total} acquired`,
  noSkills: 'This training has no skills framework.',
  activities: 'Validated activities',
  dated: (title: string, day: string): string => `${title}, due ${day}`,
  activityColumns: ['Activity', 'Place', 'Validated by', 'Date'],
  places: { company: 'Company', center: 'Center' },
  noActivities: 'No activity was validated.',
  deletedUser: 'Deleted user',
  page: (page: number, count: number): string => `Page ${page} of ${count}`,
};

export type RecordWords = typeof en;

const fr: RecordWords = {
  locale: 'fr-FR',
  firstOfMonth: '1er',
  title: 'Relevé d’apprentissage',
  issuedOn: (day) => `Établi le ${day}`,
  statement: (cohort, start, end) =>
    `En apprentissage dans la formation «\u00a0${cohort}\u00a0» du ${start} au ${end}. ` +
    'Ce relevé présente les compétences évaluées et les activités validées au cours de cette formation.',
  facts: {
    cohort: 'Formation',
    framework: 'Référentiel',
    company: 'Entreprise',
    dates: 'Dates de la formation',
  },
  endedEarly: 'Fin du contrat',
  roles: { apprentice: 'Autoévaluation', tutor: 'Tuteur en entreprise', referent: 'Référent de formation' },
  skillsAcquired: 'Compétences acquises',
  activitiesValidated: 'Activités validées',
  share: (done, total) => `${done} sur ${total}`,
  scale: 'L’échelle',
  levels: ['Pas commencé', 'Découvre', 'Avec de l’aide', 'En autonomie', 'Peut transmettre'],
  rule: (level) =>
    `Acquise\u00a0: le dernier niveau donné par le tuteur, ou par le référent, est de ${level} ou plus.`,
  skills: 'Compétences',
  skill: 'Compétence',
  blockShare: (done, total) => `${done} ${done > 1 ? 'acquises' : 'acquise'} sur ${total}`,
  noSkills: 'Cette formation n’a pas de référentiel de compétences.',
  activities: 'Activités validées',
  dated: (title, day) => `${title} du ${day}`,
  activityColumns: ['Activité', 'Lieu', 'Validée par', 'Date'],
  places: { company: 'Entreprise', center: 'Centre' },
  noActivities: 'Aucune activité n’a été validée.',
  deletedUser: 'Utilisateur supprimé',
  page: (page, count) => `Page ${page} sur ${count}`,
};

export const recordWords: Record<Language, RecordWords> = { en, fr };
