import { importProblemTexts, type ImportProblemCode } from '@tenon/domain';
import { defineCatalogue } from '../defineCatalogue';

export const importProblems = defineCatalogue<Record<ImportProblemCode, string>>({
  en: importProblemTexts,
  fr: {
    no_rows: 'Le fichier ne contient aucune ligne à importer.',
    no_email_column:
      'Aucune colonne ne s’appelle « E-mail ». Choisissez celle qui contient l’adresse de chaque personne.',
    no_skill_column:
      'Aucune colonne ne s’appelle « Bloc » ou « Compétence ». Choisissez celles qui les contiennent.',
    broken_quotes:
      'Un guillemet s’ouvre ici sans être refermé correctement. Lignes illisibles à cause de lui : {{lines}}.',
    above_header:
      'Cette ligne est au-dessus des noms de colonnes, qui sont à la ligne {{other}}. Déplacez-la en dessous.',
    extra_cells:
      'Cette ligne a plus de cellules que l’en-tête, à partir de « {{value}} ». Mettez entre guillemets le texte qui contient un séparateur.',
    formula_error:
      'La colonne « {{column}} » contient une formule sans résultat ({{value}}). Remplacez-la par sa valeur.',
    garbled_text:
      'Certaines lettres de « {{value}} » sont illisibles. Ressaisissez-les, puis enregistrez le fichier en XLSX ou en CSV UTF-8.',
    too_long: '« {{value}} » dépasse la limite de {{limit}} caractères.',
    missing_email: '« {{value}} » n’a pas d’adresse e-mail.',
    invalid_email: '« {{value}} » n’est pas une adresse e-mail valide.',
    several_emails: '« {{value}} » contient plusieurs adresses pour une seule personne. Gardez-en une.',
    missing_name: '{{email}} n’a pas de nom.',
    unknown_role: '« {{value}} » n’est pas un rôle. Écrivez apprenti, tuteur, référent ou administrateur.',
    two_names:
      '{{email}} est déjà l’adresse de {{name}}, à la ligne {{other}}. Chaque personne doit avoir la sienne.',
    two_roles: '{{email}} a déjà un autre rôle à la ligne {{other}}. Une personne n’en a qu’un.',
    two_cohorts:
      '{{email}} figure déjà dans une autre promotion à la ligne {{other}}. Importez cette ligne séparément.',
    role_differs: '{{email}} a déjà un compte avec un autre rôle. Un import ne change jamais le rôle.',
    email_taken: '{{email}} ne peut pas être utilisée : cette adresse a un compte dans un autre organisme.',
    account_disabled: 'Le compte de {{email}} est désactivé. Réactivez-le d’abord.',
    unpaired_name:
      '« {{value}} » n’a pas d’adresse e-mail : cette personne n’est ni invitée ni associée à cet apprenti.',
    unpaired_email: '{{email}} ne peut pas suivre cet apprenti dans ce rôle.',
    too_many_supervisors: 'Un apprenti peut avoir au plus {{limit}} tuteurs et {{limit}} référents.',
    closed_cohort: 'La promotion « {{value}} » est clôturée. Rouvrez-la d’abord.',
    ambiguous_cohort:
      'Plusieurs promotions s’appellent « {{value}} ». Renommez-en une, ou importez depuis la page de la bonne promotion.',
    missing_block: '« {{value}} » n’est dans aucun bloc. Indiquez son bloc sur cette ligne ou au-dessus.',
    missing_skill: 'Cette ligne n’indique aucune compétence.',
    unknown_parent: 'Le parent « {{value}} » ne mène à aucun bloc de ce fichier.',
    too_many_skills: 'Un référentiel contient au plus {{limit}} compétences ou blocs. Scindez le fichier.',
    guessed_encoding:
      'Le fichier ne précise pas son encodage. Lu en {{name}}, il donne « {{value}} ». Si ces lettres sont fausses, choisissez un autre encodage, ou enregistrez le fichier en XLSX ou en CSV UTF-8.',
    no_header:
      'Aucun nom de colonne n’a été reconnu : cette ligne est donc lue comme une donnée. Vérifiez les colonnes.',
    other_sheet:
      'La feuille « {{value}} » ressemble aussi à une liste et n’est pas lue. Importez-la séparément.',
    guessed_column: 'Les adresses sont prises dans la colonne « {{column}} », la seule qui en contient.',
    second_column: 'La colonne « {{column}} » n’est pas lue, car « {{value}} » sert déjà à la même chose.',
    unread_addresses: 'La colonne « {{column}} » contient des adresses e-mail et n’est pas lue.',
    guessed_name: '{{email}} n’a pas de nom dans le fichier et s’appellera « {{name}} ».',
    blank_role: '{{email}} n’a pas de rôle et reçoit le rôle par défaut.',
    unknown_language:
      '« {{value}} » n’est ni l’anglais ni le français : la langue de l’organisme est utilisée.',
    repeated: '« {{value}} » fait doublon avec la ligne {{other}} et n’est importé qu’une fois.',
    other_spelling:
      '« {{value}} » est écrit « {{name}} » à la ligne {{other}} : c’est cette forme qui est gardée.',
    not_an_apprentice:
      'Le tuteur et le référent de cette ligne ne sont pas lus, car {{email}} n’est pas un apprenti.',
    unknown_cohort:
      'La promotion « {{value}} » n’existe pas encore. Donnez ses dates pour la créer, sinon ses apprentis sont invités sans être inscrits ni associés.',
    no_cohort:
      'Apprentis sans promotion : {{total}}. Choisissez-en une, sinon leur entreprise, leur tuteur et leur référent ne sont pas enregistrés.',
    no_skills:
      'Le fichier contient des blocs, mais aucune compétence. Vous pourrez les ajouter après l’import.',
    no_blocks: 'Le fichier n’indique aucun bloc : ses compétences vont dans un seul bloc, « {{value}} ».',
    empty_block: 'Le bloc « {{value}} » n’a aucune compétence.',
  },
});
