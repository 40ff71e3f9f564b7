import type { ImportKind, Language } from '@tenon/domain';
import type { CsvFile } from '../http/csv';

/** What an admin downloads to fill in. The list has no example line, which would be invited if it were left in. */
export const modelFiles: Record<ImportKind, Record<Language, Omit<CsvFile, 'language'>>> = {
  roster: {
    en: {
      name: 'People',
      rows: [
        [
          'First name',
          'Last name',
          'E-mail',
          'Cohort',
          'Company',
          'Tutor name',
          'Tutor e-mail',
          'Referent name',
          'Referent e-mail',
        ],
      ],
    },
    fr: {
      name: 'Personnes',
      rows: [
        [
          'Prénom',
          'Nom',
          'E-mail',
          'Promotion',
          'Entreprise',
          'Nom du tuteur',
          'E-mail du tuteur',
          'Nom du référent',
          'E-mail du référent',
        ],
      ],
    },
  },
  framework: {
    en: {
      name: 'Framework',
      rows: [
        ['Block', 'Skill'],
        ['Working safely', 'Keep the workstation clean and tidy'],
        ['Working safely', 'Wear the right protective equipment'],
        ['Working with others', 'Report on the work done'],
      ],
    },
    fr: {
      name: 'Référentiel',
      rows: [
        ['Bloc', 'Compétence'],
        ['Travailler en sécurité', 'Tenir son poste propre et rangé'],
        ['Travailler en sécurité', 'Porter les équipements de protection adaptés'],
        ['Travailler en équipe', 'Rendre compte de son travail'],
      ],
    },
  },
};
