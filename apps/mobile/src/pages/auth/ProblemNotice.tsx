import type { Problem, Remedy } from '@tenon/sign-in';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '../../components/Notice';
import { useConsoleUrl } from './usePhoneSignIn';

interface Props {
  problem: Problem;
  onRemedy(remedy: Remedy): void;
}

export function ProblemNotice({ problem: { name, remedy, minutes }, onRemedy }: Props): ReactNode {
  const { t } = useTranslation();
  const consoleUrl = useConsoleUrl();
  // It shows under the fields, where the keyboard would hide it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Notice
      tone="late"
      icon={Warning2}
      title={t(`signIn.problems.${name}.title`)}
      message={t(`signIn.problems.${name}.message`, { minutes, consoleUrl })}
      action={remedy && { label: t(`signIn.remedies.${remedy}`), onPress: () => onRemedy(remedy) }}
    />
  );
}
