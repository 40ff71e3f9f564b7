import { defineCatalogue } from '../../../i18n/defineCatalogue';

/** Apart from the console's own words, as a template is in the language chosen for it. */
export const starterWords = defineCatalogue({
  en: {
    integration: {
      title: 'Integration assessment',
      questions: {
        firstDay: { label: 'When was your first day at the company?' },
        welcome: { label: 'How welcome do you feel in the team? (1: not at all, 5: completely)' },
        shown: {
          label: 'What have you been shown or given so far?',
          options: {
            premises: 'A tour of the premises',
            team: 'Who does what in the team',
            hours: 'My hours and breaks',
            safety: 'The safety rules',
            equipment: 'My tools and protective equipment',
          },
        },
        tutorTime: {
          label: 'How often do you work with your tutor?',
          options: {
            daily: 'Every day',
            often: 'A few times a week',
            rarely: 'Once a week or less',
            never: 'We have not met yet',
          },
        },
        tasks: { label: 'What have you worked on in your first weeks?' },
        obstacles: {
          label: 'Would you like help with any of these?',
          options: {
            transport: 'Getting to work',
            housing: 'Housing',
            money: 'Pay or expenses',
            workload: 'Hours or workload',
            relations: 'Getting on with the team',
          },
        },
        workplace: { label: 'A photo of where you work, if the company agrees' },
        firstImpressions: { label: 'Your first impressions of the apprentice, and one piece of advice' },
      },
    },
    followUp: {
      title: 'Follow-up point',
      questions: {
        mood: { label: 'How is it going at the company? (1: badly, 5: very well)' },
        learned: { label: 'What can you do now that you could not do last time?' },
        hardest: { label: 'What do you still find hard?' },
        proud: { label: 'A photo of work that you are proud of' },
        autonomy: {
          label: 'How independent is the apprentice in everyday tasks?',
          options: {
            guided: 'Needs guiding at each step',
            checked: 'Works with regular checks',
            alone: 'Works alone',
            ahead: 'Works alone and takes initiative',
          },
        },
        strengths: {
          label: 'What is going well?',
          options: {
            time: 'Punctuality',
            quality: 'Quality of work',
            safety: 'Following safety rules',
            team: 'Teamwork',
            curiosity: 'Eagerness to learn',
          },
        },
        goal: { label: 'What goal do you set for the next period?' },
        nextTalk: { label: 'When will you next sit down together?' },
      },
    },
    satisfaction: {
      title: 'Satisfaction questionnaire',
      questions: {
        classes: { label: 'How satisfied are you with classes at the center? (1: not at all, 5: very)' },
        company: {
          label: 'How satisfied are you with what you learn at the company? (1: not at all, 5: very)',
        },
        support: {
          label: 'How easily do you get help when you need it? (1: with difficulty, 5: very easily)',
        },
        pace: {
          label: 'How do you find the pace of the training?',
          options: { slow: 'Too slow', right: 'About right', fast: 'Too fast' },
        },
        improve: {
          label: 'What should we improve first?',
          options: {
            practice: 'Practical classes',
            theory: 'General subjects',
            equipment: 'Workshops and equipment',
            link: 'The link with the company',
            timetable: 'The timetable',
          },
        },
        recommend: {
          label: 'Would you recommend this training to a friend?',
          options: { yes: 'Yes', probably: 'Probably', unlikely: 'Probably not', no: 'No' },
        },
        comments: { label: 'Is there anything else that you would like to tell us?' },
      },
    },
  },
  fr: {
    integration: {
      title: 'Bilan d’intégration',
      questions: {
        firstDay: { label: 'Quel a été votre premier jour en entreprise ?' },
        welcome: {
          label: 'Vous sentez-vous à votre place dans l’équipe ? (1 : pas du tout, 5 : tout à fait)',
        },
        shown: {
          label: 'Que vous a-t-on déjà présenté ou remis ?',
          options: {
            premises: 'Les locaux',
            team: 'Le rôle de chacun dans l’équipe',
            hours: 'Mes horaires et mes pauses',
            safety: 'Les consignes de sécurité',
            equipment: 'Mes outils et équipements de protection',
          },
        },
        tutorTime: {
          label: 'À quelle fréquence travaillez-vous avec votre tuteur ?',
          options: {
            daily: 'Tous les jours',
            often: 'Plusieurs fois par semaine',
            rarely: 'Une fois par semaine ou moins',
            never: 'Nous ne nous sommes pas encore rencontrés',
          },
        },
        tasks: { label: 'Sur quoi avez-vous travaillé pendant vos premières semaines ?' },
        obstacles: {
          label: 'Souhaitez-vous de l’aide sur l’un de ces sujets ?',
          options: {
            transport: 'Les trajets',
            housing: 'Le logement',
            money: 'Le salaire ou les frais',
            workload: 'Les horaires ou la charge de travail',
            relations: 'Les relations avec l’équipe',
          },
        },
        workplace: { label: 'Une photo de votre poste de travail, si l’entreprise est d’accord' },
        firstImpressions: { label: 'Vos premières impressions sur l’apprenti, et un conseil' },
      },
    },
    followUp: {
      title: 'Point de suivi',
      questions: {
        mood: { label: 'Comment cela se passe-t-il en entreprise ? (1 : mal, 5 : très bien)' },
        learned: { label: 'Qu’avez-vous appris à faire depuis le dernier point ?' },
        hardest: { label: 'Qu’est-ce qui vous semble encore difficile ?' },
        proud: { label: 'Une photo de votre plus belle réalisation' },
        autonomy: {
          label: 'Quelle est l’autonomie de l’apprenti dans les tâches courantes ?',
          options: {
            guided: 'A besoin d’aide à chaque étape',
            checked: 'Travaille avec des contrôles réguliers',
            alone: 'Travaille en autonomie',
            ahead: 'Travaille en autonomie et prend des initiatives',
          },
        },
        strengths: {
          label: 'Quels sont ses points forts ?',
          options: {
            time: 'La ponctualité',
            quality: 'La qualité du travail',
            safety: 'Le respect des consignes de sécurité',
            team: 'Le travail en équipe',
            curiosity: 'L’envie d’apprendre',
          },
        },
        goal: { label: 'Quel objectif fixez-vous pour la prochaine période ?' },
        nextTalk: { label: 'Quand ferez-vous le prochain point ensemble ?' },
      },
    },
    satisfaction: {
      title: 'Questionnaire de satisfaction',
      questions: {
        classes: {
          label: 'Les cours au centre répondent-ils à vos attentes ? (1 : pas du tout, 5 : tout à fait)',
        },
        company: { label: 'Et ce que vous apprenez en entreprise ? (1 : pas du tout, 5 : tout à fait)' },
        support: {
          label:
            'Obtenez-vous de l’aide quand vous en avez besoin ? (1 : difficilement, 5 : très facilement)',
        },
        pace: {
          label: 'Comment trouvez-vous le rythme de la formation ?',
          options: { slow: 'Trop lent', right: 'Adapté', fast: 'Trop rapide' },
        },
        improve: {
          label: 'Que devrions-nous améliorer en priorité ?',
          options: {
            practice: 'Les cours pratiques',
            theory: 'Les matières générales',
            equipment: 'Les ateliers et le matériel',
            link: 'Le lien avec l’entreprise',
            timetable: 'L’emploi du temps',
          },
        },
        recommend: {
          label: 'Recommanderiez-vous cette formation à un proche ?',
          options: { yes: 'Oui', probably: 'Plutôt oui', unlikely: 'Plutôt non', no: 'Non' },
        },
        comments: { label: 'Souhaitez-vous nous dire autre chose ?' },
      },
    },
  },
});
