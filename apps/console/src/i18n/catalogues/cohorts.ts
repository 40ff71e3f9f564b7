import { defineCatalogue } from '../defineCatalogue';

export const cohorts = defineCatalogue({
  en: {
    tabs: {
      calendar: 'Calendar',
      activities: 'Activities',
      apprentices: 'Apprentices',
      settings: 'Settings',
    },
    closedNotice: 'This cohort is closed, so it is read-only. You can reopen it in its settings.',
  },
  fr: {
    tabs: {
      calendar: 'Calendrier',
      activities: 'Activités',
      apprentices: 'Apprentis',
      settings: 'Paramètres',
    },
    closedNotice:
      'Cette promotion est clôturée, donc en lecture seule. Vous pouvez la rouvrir dans ses paramètres.',
  },
});
