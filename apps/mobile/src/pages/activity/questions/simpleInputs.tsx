import { limits, scaleSteps } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../../components/Choice';
import { LongText } from '../../../components/LongText';
import { Steps } from '../Steps';
import type { InputProps } from './inputProps';

export function TextInput({ question, answer = '', invalid, onChange }: InputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LongText
      hideLabel
      label={question.label}
      placeholder={t('form.yourAnswer')}
      limit={limits.textAnswerLength}
      value={String(answer)}
      invalid={invalid}
      onChangeText={onChange}
    />
  );
}

export function MultiInput({
  question: { label, options },
  answer,
  invalid,
  onChange,
}: InputProps): ReactNode {
  const isChosen = (option: string): boolean => Array.isArray(answer) && answer.includes(option);
  const toggle = (pressed: string): void =>
    onChange(options.filter((option) => isChosen(option) !== (option === pressed)));
  return (
    <View role="group" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <Choice
          key={option}
          role="checkbox"
          label={option}
          checked={isChosen(option)}
          invalid={invalid}
          onPress={() => toggle(option)}
        />
      ))}
    </View>
  );
}

/** Pressing the chosen step of an optional question clears it. */
export function ScaleInput({ question, answer, invalid, onChange }: InputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Steps
      label={question.label}
      steps={scaleSteps}
      ends={[t('form.scaleLow'), t('form.scaleHigh')]}
      value={answer}
      invalid={invalid}
      onPress={(step) => onChange(step === answer && !question.required ? null : step)}
    />
  );
}

const styles = StyleSheet.create({ options: { gap: 6 } });
