import { Checkbox, Radio, VisuallyHidden } from '@mantine/core';
import { choicesOf, type Answer, type Question } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './answers.module.css';

/** All of a question's options, or the steps of its scale, with the chosen ones marked. */
export function Choices({ question, answer = [] }: { question: Question; answer?: Answer }): ReactNode {
  const { t } = useTranslation();
  const given = [answer].flat().map(String);
  return (
    <ul className={classes.choices}>
      {choicesOf(question).map((choice, index) => {
        const chosen = given.includes(choice);
        return (
          <li
            key={index}
            className={question.type === 'scale' ? classes.step : classes.choice}
            data-chosen={chosen}
          >
            {question.type === 'single' && <Radio.Indicator size="xs" checked={chosen} aria-hidden />}
            {question.type === 'multi' && (
              <Checkbox.Indicator size="xs" radius={5} checked={chosen} aria-hidden />
            )}
            {chosen && <VisuallyHidden>{t('answers.chosen')} </VisuallyHidden>}
            {choice}
          </li>
        );
      })}
    </ul>
  );
}
