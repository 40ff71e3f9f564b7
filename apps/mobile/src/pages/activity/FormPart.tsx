import { respondentRole, type Respondent } from '@tenon/domain';
import { useDeferredValue, type ReactNode } from 'react';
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

const questionsPerScreen = 6;

/** The questions of one side. A long form opens on its first ones, and the rest follow in the background. */
export function FormPart({ side, blocked, cards }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm();
  const questions = form.template.questions.filter(({ respondent }) => respondent === side);
  const drawn = useDeferredValue(questions.length, questionsPerScreen);
  if (questions.length === 0) return null;
  return (
    <>
      <SectionLabel>
        {t(`form.parts.${side === form.side ? 'own' : respondentRole(side, form.template)}`)}
      </SectionLabel>
      {questions.slice(0, drawn).map((question) => (
        <View key={question.id} collapsable={false} ref={(card) => void cards.set(question.id, card)}>
          <QuestionCard question={question} mustAnswer={blocked && question.required} />
        </View>
      ))}
    </>
  );
}
