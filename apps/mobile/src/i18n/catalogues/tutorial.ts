import { catalogue } from '../catalogue';

export const tutorial = catalogue({
  en: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    position: '{{card}} of {{total}}',
    apprentice: {
      activities: {
        title: 'See what’s due',
        body: 'Your activities at the company and at the center are listed with their due dates. The calendar shows your whole year.',
      },
      offline: {
        title: 'No signal? Carry on',
        body: 'Answer and add photos anywhere. Everything is saved on your phone, and sends itself once you’re back online.',
      },
      skills: {
        title: 'Watch your skills grow',
        body: 'Rate yourself, and see how your tutor and referent rate you. At the end, it all goes into your apprenticeship record.',
      },
      messages: {
        title: 'You’re not on your own',
        body: 'Write to your tutor and your referent in one conversation. Help is in your Profile.',
      },
    },
    tutor: {
      activities: {
        title: 'Your apprentices at a glance',
        body: 'Those who need you come first. Pick one to answer your part, and to validate what was done at the company.',
      },
      offline: {
        title: 'Works in the workshop too',
        body: 'No signal is needed. Your answers are saved on your phone, and send themselves once you’re back online.',
      },
      skills: {
        title: 'Rate what you see',
        body: 'Give each skill a level from 0 to 4. At level 3, “On their own”, it counts as acquired.',
      },
      messages: {
        title: 'Stay in touch with the center',
        body: 'One conversation brings together you, your apprentice and their referent. Help is in your Profile.',
      },
    },
    referent: {
      activities: {
        title: 'Follow your whole group',
        body: 'Those who need you come first. Validate what they submit, or reopen it with a comment.',
      },
      offline: {
        title: 'Take it on company visits',
        body: 'Every booklet is on your phone. What you write with no signal sends itself once you’re back online.',
      },
      skills: {
        title: 'Three views of each skill',
        body: 'Your rating sits beside the apprentice’s and the tutor’s. Level 3 from you or the tutor makes a skill acquired.',
      },
      messages: {
        title: 'Keep everyone in step',
        body: 'Each apprentice has one conversation, with you and their tutor. Help is in your Profile.',
      },
    },
  },
  fr: {
    skip: 'Passer',
    next: 'Suivant',
    start: 'Commencer',
    position: '{{card}} sur {{total}}',
    apprentice: {
      activities: {
        title: 'Voyez ce qui vous attend',
        body: 'Vos activités en entreprise et au centre sont listées avec leur échéance. Le calendrier montre toute votre année.',
      },
      offline: {
        title: 'Pas de réseau\u00a0? Continuez',
        body: 'Répondez et ajoutez des photos partout. Tout est enregistré sur votre téléphone et part au retour du réseau.',
      },
      skills: {
        title: 'Suivez vos progrès',
        body: 'Évaluez vos compétences et voyez l’avis de votre tuteur et de votre référent. Tout figurera dans votre relevé d’apprentissage.',
      },
      messages: {
        title: 'On vous accompagne',
        body: 'Écrivez à votre tuteur et à votre référent dans une même conversation. L’aide se trouve dans votre profil.',
      },
    },
    tutor: {
      activities: {
        title: 'Vos apprentis en un coup d’œil',
        body: 'Ceux qui vous attendent sont en tête. Choisissez-en un pour remplir votre partie et valider ses activités en entreprise.',
      },
      offline: {
        title: 'Même au fond de l’atelier',
        body: 'Pas besoin de réseau. Vos réponses sont enregistrées sur votre téléphone et partent au retour de la connexion.',
      },
      skills: {
        title: 'Évaluez ce que vous voyez',
        body: 'Donnez à chaque compétence un niveau de 0 à 4. Au niveau 3, «\u00a0En autonomie\u00a0», elle est acquise.',
      },
      messages: {
        title: 'Gardez le lien avec le centre',
        body: 'Une conversation vous réunit avec votre apprenti et son référent. L’aide se trouve dans votre profil.',
      },
    },
    referent: {
      activities: {
        title: 'Suivez tout votre groupe',
        body: 'Ceux qui vous attendent sont en tête. Validez leurs activités, ou rouvrez-les avec un commentaire.',
      },
      offline: {
        title: 'Emportez-le en visite',
        body: 'Tous les livrets sont sur votre téléphone. Ce que vous écrivez sans réseau part dès qu’il revient.',
      },
      skills: {
        title: 'Trois regards par compétence',
        body: 'Votre évaluation côtoie celles de l’apprenti et du tuteur. Un niveau 3, de vous ou du tuteur, la rend acquise.',
      },
      messages: {
        title: 'Avancez ensemble',
        body: 'Chaque apprenti a une conversation, avec vous et son tuteur. L’aide se trouve dans votre profil.',
      },
    },
  },
});
