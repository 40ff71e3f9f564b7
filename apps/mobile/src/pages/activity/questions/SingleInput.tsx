import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../../components/Choice';
import { useIsVoiceOverOn } from '../../../hooks/useVoiceOver';
import { Clearable } from './Clearable';
import type { InputProps } from './inputProps';
import { OptionDropdown } from './OptionDropdown';

/** VoiceOver sees the dropdown's whole list as one element, and can reach none of its options. */
export function SingleInput(props: InputProps): ReactNode {
  const Options = useIsVoiceOverOn() ? OptionRows : OptionDropdown;
  return (
    <Clearable {...props}>
      <Options {...props} />
    </Clearable>
  );
}

function OptionRows({ question: { label, options }, answer, invalid, onChange }: InputProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      {options.map((option) => (
        <Choice
          key={option}
          label={option}
          checked={option === answer}
          invalid={invalid}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 6 } });
