import { missingRequired, type Question } from '@tenon/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useForm, useReadActivity } from './useActivity';
import { useCommand } from './useCommand';

interface Submit {
  submit(): void;
  /** Submit was tried too early, so blank required questions are highlighted. */
  blocked: boolean;
}

/** Hands in the user's part, or else shows them the first required question that is blank. */
export function useSubmit(show: (question: Question) => void): Submit {
  const { t } = useTranslation();
  const { template, side } = useForm();
  const readActivity = useReadActivity();
  const command = useCommand();
  const [blocked, setBlocked] = useState(false);

  function submit(): void {
    const activity = readActivity();
    if (!activity || !side) return;
    Keyboard.dismiss();
    const missing = missingRequired(template, side, activity.answers);
    if (!missing[0]) return void command('submit', activity.rev);
    setBlocked(true);
    AccessibilityInfo.announceForAccessibility(t('form.missingCount', { count: missing.length }));
    show(missing[0]);
  }

  return { submit, blocked };
}
