import { catalogue } from '../catalogue';

export const activities = catalogue({
  en: { empty: 'No activities assigned yet' },
  fr: { empty: 'Aucune activité pour le moment' },
});
