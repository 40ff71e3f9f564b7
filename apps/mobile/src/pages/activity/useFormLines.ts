import { respondentRole, respondents, type Question } from '@tenon/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useReadActivity } from './useActivity';

/** A question, or the heading of one side's questions. */
export type FormLine = Question | { heading: string };

/** Supervisors first read what the apprentice wrote, if anything. The order then holds, so nothing moves as they type. */
export function useFormLines(): FormLine[] {
  const { t } = useTranslation();
  const { side: ownSide, template } = useForm();
  const readActivity = useReadActivity();
  const [sides] = useState(() => {
    const answers = readActivity()?.answers ?? {};
    const begun = template.questions.some(
      ({ id, respondent }) => respondent === 'apprentice' && id in answers,
    );
    return ownSide === 'supervisor' && !begun ? [...respondents].reverse() : respondents;
  });

  return useMemo(
    () =>
      sides.flatMap((side): FormLine[] => {
        const questions = template.questions.filter(({ respondent }) => respondent === side);
        const heading = t(`form.parts.${side === ownSide ? 'own' : respondentRole(side, template)}`);
        return questions.length > 0 ? [{ heading }, ...questions] : [];
      }),
    [ownSide, sides, t, template],
  );
}
