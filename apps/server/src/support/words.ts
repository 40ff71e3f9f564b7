import type { Language } from '@tenon/domain';

const en = {
  title: 'How can we help?',
  languageName: 'English',
  questions: [
    {
      question: 'Can I fill in my booklet without a connection?',
      answer:
        'Yes. Answers, ratings and messages are saved on your phone, and sent as soon as a connection returns. Until then they show “pending sync”.',
    },
    {
      question: 'Something stays on “pending sync”. What should I do?',
      answer:
        'Find a connection, open Profile and tap Sync now. That screen lists what is waiting, and why. Do not sign out or remove the app before it has been sent.',
    },
    {
      question: 'My invitation code does not work.',
      answer:
        'A code works once, for 14 days, with the e-mail address that it was sent to. If you have already chosen a password, sign in with it. Otherwise ask your training center for a new invitation.',
    },
    {
      question: 'I have forgotten my password.',
      answer: 'On the sign-in screen, tap “Forgot your password?”. You will receive a code by e-mail.',
    },
    {
      question: 'Who reads my answers?',
      answer:
        'The apprentice, their tutors and referents, and the center’s administrators. Tutors never see a satisfaction questionnaire held at the center. Each form says who will read it.',
    },
    {
      question: 'I submitted an activity with a mistake.',
      answer:
        'Send a message to the tutor or the referent. They can reopen it for you, as long as it has not been validated.',
    },
    {
      question: 'When is a skill acquired?',
      answer:
        'When the latest level from the tutor, or from the referent, is 3 or more. The apprentice’s own rating is shown beside theirs, and does not count.',
    },
    {
      question: 'How do I get my apprenticeship record?',
      answer:
        'It appears in the apprentice’s Profile once the training has ended. Tap Download to save or share the PDF.',
    },
    {
      question: 'How do I have my data deleted?',
      answer:
        'Open Profile and tap Request data deletion. The screen says what will be erased, and your training center answers the request.',
    },
  ],
  contactTitle: 'Still need help?',
  contact: (organization: string): string => `Get in touch with ${organization}.`,
  noContact: 'Write to your training referent from Messages in the app, or ask at the center’s front desk.',
};

const fr: typeof en = {
  title: 'Comment vous aider\u00a0?',
  languageName: 'Français',
  questions: [
    {
      question: 'Puis-je remplir mon livret sans connexion\u00a0?',
      answer:
        'Oui. Réponses, évaluations et messages sont enregistrés sur votre téléphone, puis envoyés dès que la connexion revient. D’ici là, ils affichent «\u00a0à synchroniser\u00a0».',
    },
    {
      question: 'Un élément reste «\u00a0à synchroniser\u00a0». Que faire\u00a0?',
      answer:
        'Trouvez une connexion, ouvrez Profil et touchez Synchroniser. Cet écran indique ce qui attend, et pourquoi. Ne vous déconnectez pas et ne supprimez pas l’application avant l’envoi.',
    },
    {
      question: 'Mon code d’invitation ne fonctionne pas.',
      answer:
        'Un code sert une seule fois, pendant 14 jours, avec l’adresse e-mail qui l’a reçu. Si vous avez déjà choisi un mot de passe, connectez-vous avec celui-ci. Sinon, demandez une nouvelle invitation à votre centre de formation.',
    },
    {
      question: 'J’ai oublié mon mot de passe.',
      answer:
        'Sur l’écran de connexion, touchez «\u00a0Mot de passe oublié\u00a0?\u00a0». Vous recevrez un code par e-mail.',
    },
    {
      question: 'Qui lit mes réponses\u00a0?',
      answer:
        'L’apprenti, ses tuteurs et ses référents, ainsi que les administrateurs du centre. Les tuteurs ne voient jamais un questionnaire de satisfaction rempli au centre. Chaque formulaire indique qui le lira.',
    },
    {
      question: 'J’ai envoyé une activité avec une erreur.',
      answer:
        'Écrivez au tuteur ou au référent. Ils peuvent la rouvrir pour vous, tant qu’elle n’a pas été validée.',
    },
    {
      question: 'Quand une compétence est-elle acquise\u00a0?',
      answer:
        'Lorsque le dernier niveau donné par le tuteur, ou par le référent, est de 3 ou plus. L’autoévaluation de l’apprenti s’affiche à côté, sans être comptée.',
    },
    {
      question: 'Comment obtenir mon relevé d’apprentissage\u00a0?',
      answer:
        'Il apparaît dans le Profil de l’apprenti une fois la formation terminée. Touchez Télécharger pour enregistrer ou partager le PDF.',
    },
    {
      question: 'Comment faire supprimer mes données\u00a0?',
      answer:
        'Ouvrez Profil et touchez Supprimer mes données. L’écran indique ce qui sera effacé, et votre centre de formation répond à la demande.',
    },
  ],
  contactTitle: 'Une autre question\u00a0?',
  contact: (organization) => `Contactez ${organization}.`,
  noContact:
    'Écrivez à votre référent depuis les Messages de l’application, ou adressez-vous à l’accueil du centre.',
};

export const supportWords: Record<Language, typeof en> = { en, fr };
