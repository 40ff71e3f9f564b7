import type { CodePurpose } from '@tenon/domain';
import type { SignInFlow, Step } from './useSignInFlow';

/** Where the catalogue holds the `title`, `lead` and `submit` of what is on screen. */
export function wordsOf({
  step,
  holder,
}: SignInFlow): `signIn.choose.${CodePurpose}` | `signIn.steps.${Step}` {
  return holder ? `signIn.choose.${holder.purpose}` : `signIn.steps.${step}`;
}

interface Exit {
  label: `signIn.${'choose.back' | 'sendAgain' | 'steps.forgot.title' | `steps.${Step}.leave`}`;
  follow(): void;
}

/** The links under the form. */
export function exitsOf({ step, holder, goTo, applyRemedy }: SignInFlow): Exit[] {
  if (holder) return [{ label: 'signIn.choose.back', follow: () => goTo(step) }];
  const leave: Exit = {
    label: `signIn.steps.${step}.leave`,
    follow: () => goTo(step === 'signIn' ? 'invitation' : 'signIn'),
  };
  if (step === 'signIn') return [{ label: 'signIn.steps.forgot.title', follow: () => goTo('forgot') }, leave];
  return step === 'reset'
    ? [{ label: 'signIn.sendAgain', follow: () => applyRemedy('newCode') }, leave]
    : [leave];
}
