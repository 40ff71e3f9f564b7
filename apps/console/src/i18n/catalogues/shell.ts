import { defineCatalogue } from '../defineCatalogue';

export const shell = defineCatalogue({
  en: {
    sections: 'Sections',
    skip: 'Skip to the page',
    nav: {
      monitoring: 'Monitoring',
      cohorts: 'Cohorts',
      templates: 'Templates',
      frameworks: 'Frameworks',
      users: 'Users',
      deletionRequests: 'Deletion requests',
      settings: 'Settings',
    },
    welcome: {
      title: 'Where the company and the training center meet',
      lead: 'Plan the year, hand out activities and follow every booklet as it is filled in.',
    },
    language: 'Language',
    signOut: 'Sign out',
    signInAgain: 'Your unsaved changes are still here. Sign in again as {{email}}, then save them.',
    offline: 'You are offline. What you see may be out of date, and saving needs a connection.',
    noConnection: 'No connection',
    loadFailed: 'This could not be loaded',
    notFound: {
      title: 'Page not found',
      hint: 'The address may be mistyped, or what it showed has been removed.',
      home: 'Go to Monitoring',
    },
    crash: {
      title: 'This page could not be shown',
      hint: 'Tenon may have just been updated, or the connection was lost. Reload the page. What you saved is safe.',
      reload: 'Reload',
    },
  },
  fr: {
    sections: 'Rubriques',
    skip: 'Aller au contenu',
    nav: {
      monitoring: 'Suivi',
      cohorts: 'Promotions',
      templates: 'Modèles',
      frameworks: 'Référentiels',
      users: 'Utilisateurs',
      deletionRequests: 'Demandes de suppression',
      settings: 'Paramètres',
    },
    welcome: {
      title: 'Le lien entre l’entreprise et le centre de formation',
      lead: 'Planifiez l’année, distribuez les activités et suivez chaque livret en direct.',
    },
    language: 'Langue',
    signOut: 'Se déconnecter',
    signInAgain: 'Vos modifications sont toujours là. Reconnectez-vous avec {{email}}, puis enregistrez-les.',
    offline: 'Vous êtes hors ligne. L’affichage peut dater, et il faut une connexion pour enregistrer.',
    noConnection: 'Pas de connexion',
    loadFailed: 'Le chargement a échoué',
    notFound: {
      title: 'Page introuvable',
      hint: 'L’adresse est peut-être incorrecte, ou son contenu a été supprimé.',
      home: 'Aller au suivi',
    },
    crash: {
      title: 'Cette page n’a pas pu s’afficher',
      hint: 'Tenon vient peut-être d’être mis à jour, ou la connexion a été perdue. Rechargez la page. Ce que vous avez enregistré est conservé.',
      reload: 'Recharger',
    },
  },
});
