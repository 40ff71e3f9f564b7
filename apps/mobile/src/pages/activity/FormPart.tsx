import { respondentRole, type Respondent } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '../../components/labels';
import { QuestionCard } from './questions/QuestionCard';
import { useForm } from './useActivity';
import type { Cards } from './useSubmit';

interface Props {
  side: Respondent;
  blocked: boolean;
  cards: Cards;
}

/** The questions of one side. */
export function FormPart({ side, blocked, cards }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm();
  const questions = form.template.questions.filter(({ respondent }) => respondent === side);
  if (questions.length === 0) return null;
  return (
    <>
      <SectionLabel>
        {t(`form.parts.${side === form.side ? 'own' : respondentRole(side, form.template)}`)}
      </SectionLabel>
      {questions.map((question) => (
        <View key={question.id} collapsable={false} ref={(card) => void cards.set(question.id, card)}>
          <QuestionCard question={question} mustAnswer={blocked && question.required} />
        </View>
      ))}
    </>
  );
}
