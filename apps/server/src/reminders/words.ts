import type { Language, ReminderReason } from '@tenon/domain';

const en = {
  subject: (count: number): string =>
    `${count === 1 ? 'An activity is' : `${count} activities are`} waiting for you in Tenon`,
  opening: (organization: string): string =>
    `${organization} would like to remind you of what is waiting for you.`,
  reasons: {
    reopened: 'Reopened, with corrections to make',
    late: 'Late',
    yourTurn: 'Your turn to answer',
    toValidate: 'Waiting for your validation',
    dueSoon: 'Due within a week',
  } satisfies Record<ReminderReason, string>,
  due: (day: string): string => `due ${day}`,
  more: (count: number): string => `and ${count} more, in the app`,
  button: 'Open Tenon',
  footer: 'You get at most one reminder a day. You can turn reminders off in the app, under Profile.',
};

const fr: typeof en = {
  subject: (count) =>
    `${count === 1 ? 'Une activité vous attend' : `${count} activités vous attendent`} dans Tenon`,
  opening: (organization) => `${organization} vous rappelle ce qui vous attend.`,
  reasons: {
    reopened: 'À corriger, après réouverture',
    late: 'En retard',
    yourTurn: 'À vous de répondre',
    toValidate: 'En attente de votre validation',
    dueSoon: 'À rendre d’ici une semaine',
  },
  due: (day) => `pour le ${day}`,
  more: (count) => `et ${count} de plus, dans l’application`,
  button: 'Ouvrir Tenon',
  footer:
    'Vous recevez au plus un rappel par jour. Vous pouvez les désactiver dans l’application, depuis votre profil.',
};

export const reminderWords: Record<Language, typeof en> = { en, fr };
