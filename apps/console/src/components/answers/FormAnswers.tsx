import { Group, Text } from '@mantine/core';
import { respondentRole, type Answers, type Template } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../ToneChip';
import { AnswerField } from './AnswerField';
import classes from './answers.module.css';

interface FormAnswersProps {
  template: Pick<Template, 'questions' | 'place'>;
  /** Without them, it shows the blank form. */
  answers?: Answers;
}

/** A form's questions, read-only, with who answers each. */
export function FormAnswers({ template, answers }: FormAnswersProps): ReactNode {
  const { t } = useTranslation();
  if (template.questions.length === 0) return <div className={classes.blank}>{t('answers.noQuestions')}</div>;
  return (
    <ol className={classes.questions}>
      {template.questions.map((question) => (
        <li key={question.id}>
          <Group gap={8} mb={6} align="baseline">
            <Text size="sm" fw={600} flex="1 1 8rem">
              {question.label}
            </Text>
            {question.required && (
              <Text size="xs" c="dimmed">
                {t('answers.required')}
              </Text>
            )}
            <ToneChip tone={question.respondent === 'apprentice' ? 'other' : template.place}>
              {t(`terms.role.${respondentRole(question.respondent, template)}`)}
            </ToneChip>
          </Group>
          <AnswerField question={question} answer={answers?.[question.id]} preview={!answers} />
        </li>
      ))}
    </ol>
  );
}
