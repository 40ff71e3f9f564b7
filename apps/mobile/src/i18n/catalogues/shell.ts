import { catalogue } from '../catalogue';

export const shell = catalogue({
  en: {
    tabs: { Activities: 'Activities', Skills: 'Skills', Calendar: 'Calendar', Profile: 'Profile' },
    messages: 'Messages',
    messagesUnread_one: 'Messages, {{count}} unread',
    messagesUnread_other: 'Messages, {{count}} unread',
    switch: 'Switch',
    switchApprentice: '{{name}}. Switch apprentice',
    switchTraining: '{{name}}. Switch training',
    trainings: 'Your trainings',
    unreadable: {
      title: 'Tenon can’t read its data',
      hint: 'Nothing has been erased. Check that this phone has some free space and that Tenon is up to date, then try again.',
    },
    firstSync: {
      loading: 'Getting everything ready to work offline…',
      failed: 'The download has not finished',
      failedHint: 'Tenon needs a connection this once. It will carry on by itself as soon as it has one.',
    },
    noBooklet: {
      title: 'You are not in a cohort yet',
      hint: 'This page fills in by itself once your training center enrolls you.',
    },
  },
  fr: {
    tabs: { Activities: 'Activités', Skills: 'Compétences', Calendar: 'Calendrier', Profile: 'Profil' },
    messages: 'Messages',
    messagesUnread_one: 'Messages, {{count}} non lu',
    messagesUnread_other: 'Messages, {{count}} non lus',
    switch: 'Changer',
    switchApprentice: '{{name}}. Changer d’apprenti',
    switchTraining: '{{name}}. Changer de formation',
    trainings: 'Vos formations',
    unreadable: {
      title: 'Tenon n’arrive pas à lire ses données',
      hint: 'Rien n’a été effacé. Vérifiez qu’il reste de la place sur ce téléphone et que Tenon est à jour, puis réessayez.',
    },
    firstSync: {
      loading: 'Préparation du mode hors ligne…',
      failed: 'Le téléchargement n’est pas terminé',
      failedHint:
        'Tenon a besoin d’une connexion cette première fois. Il reprendra tout seul dès qu’il en aura une.',
    },
    noBooklet: {
      title: 'Vous n’êtes pas encore dans une promotion',
      hint: 'Cette page se remplira dès que votre centre de formation aura fait votre inscription.',
    },
  },
});
