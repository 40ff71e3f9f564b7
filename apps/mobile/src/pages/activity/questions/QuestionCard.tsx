import {
  isBlank,
  isQuestionOpen,
  withPunctuationBound,
  type Question,
  type QuestionType,
} from '@tenon/domain';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useServices';
import { useWrite } from '../../../hooks/useWrite';
import { QuestionConflicts } from '../../sync/formNotices';
import { PhotoInput } from '../photos/PhotoInput';
import { useActivity, useForm } from '../useActivity';
import { DateInput } from './DateInput';
import { GivenAnswer } from './GivenAnswer';
import type { InputProps } from './inputProps';
import { MultiInput, ScaleInput, TextInput } from './simpleInputs';
import { SingleInput } from './SingleInput';

const inputs: Record<QuestionType, ComponentType<InputProps>> = {
  text: TextInput,
  single: SingleInput,
  multi: MultiInput,
  scale: ScaleInput,
  date: DateInput,
  photo: PhotoInput,
};

interface Props {
  question: Question;
  /** Highlights the question for as long as it is blank. */
  mustAnswer: boolean;
}

export const QuestionCard = memo(function QuestionCard({ question, mustAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const { activityId, role, readOnly } = useForm();
  const write = useWrite();
  const answer = useActivity(({ activity }) => activity.answers[question.id]);
  const open = useActivity(
    ({ activity, template }) => !readOnly && isQuestionOpen(role, activity, template, question),
  );
  const invalid = open && mustAnswer && isBlank(answer);
  const Input = inputs[question.type];

  return (
    <Card>
      <Text variant="row">
        {withPunctuationBound(question.label)}
        {open && question.required && '\u00a0*'}
      </Text>
      {open ? (
        <Input
          question={question}
          answer={answer}
          invalid={invalid}
          onChange={(edit) => void write(writes.answer(activityId, { [question.id]: edit }))}
        />
      ) : (
        <GivenAnswer question={question} answer={answer} />
      )}
      {invalid && <FieldError silent message={t('form.missing')} />}
      <QuestionConflicts questionId={question.id} />
    </Card>
  );
});
