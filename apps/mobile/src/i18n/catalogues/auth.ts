import { catalogue } from '../catalogue';

export const auth = catalogue({
  en: { email: 'E-mail', password: 'Password', signIn: 'Sign in', failed: 'Check your e-mail and password.' },
  fr: {
    email: 'E-mail',
    password: 'Mot de passe',
    signIn: 'Se connecter',
    failed: 'Vérifiez votre e-mail et votre mot de passe.',
  },
});
