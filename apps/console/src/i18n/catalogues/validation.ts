import { defineCatalogue } from '../defineCatalogue';

export const validation = defineCatalogue({
  en: {
    required: 'This is required.',
    invalid: 'Check this value.',
    email: 'Enter an e-mail address, such as name@example.org.',
    url: 'Enter a web address that starts with “https://”.',
    tooShort: 'Use at least {{limit, number}} characters.',
    tooLong: 'Use at most {{limit, number}} characters.',
    tooSmall: 'The minimum is {{limit, number}}.',
    tooBig: 'The maximum is {{limit, number}}.',
  },
  fr: {
    required: 'Ce champ est obligatoire.',
    invalid: 'Vérifiez cette valeur.',
    email: 'Saisissez une adresse e-mail, comme nom@exemple.fr.',
    url: 'Saisissez une adresse web commençant par « https:// ».',
    tooShort: 'Saisissez au moins {{limit, number}} caractères.',
    tooLong: 'Saisissez au plus {{limit, number}} caractères.',
    tooSmall: 'Le minimum est de {{limit, number}}.',
    tooBig: 'Le maximum est de {{limit, number}}.',
  },
});
