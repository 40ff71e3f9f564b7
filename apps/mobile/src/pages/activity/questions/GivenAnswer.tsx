import { colors } from '@tenon/brand';
import { scaleSteps, type Answer, type Question } from '@tenon/domain';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/Progress';
import { Text } from '../../../components/Text';
import { useDates } from '../../../hooks/useDates';
import { layout } from '../../../theme/layout';
import { Photo } from '../photos/Photo';

interface Props {
  question: Pick<Question, 'label' | 'type'>;
  answer: Answer | undefined;
}

/** An answer that the user can read but not change. */
export function GivenAnswer({ question, answer }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useDates();
  if (answer === undefined) return <Text muted>{t('form.noAnswer')}</Text>;
  if (Array.isArray(answer)) {
    return answer.map((option) => (
      <View key={option} style={styles.option}>
        <TickSquare size={20} color={colors.accent} />
        <Text style={layout.fill}>{option}</Text>
      </View>
    ));
  }
  if (typeof answer === 'number') {
    return (
      <View style={layout.row}>
        <Text>{t('form.scaleAnswer', { step: answer, steps: scaleSteps.length })}</Text>
        <View style={layout.fill}>
          <ProgressBar share={answer / scaleSteps.length} />
        </View>
      </View>
    );
  }
  if (question.type === 'photo') return <Photo key={answer} fileId={answer} label={question.label} />;
  return <Text selectable>{question.type === 'date' ? format(answer, 'LL') : answer}</Text>;
}

const styles = StyleSheet.create({ option: { flexDirection: 'row', gap: 8 } });
