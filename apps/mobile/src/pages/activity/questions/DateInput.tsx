import { colors } from '@tenon/brand';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDates } from '../../../hooks/useDates';
import { useDevice } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { field } from '../../../theme/field';
import { layout } from '../../../theme/layout';
import { Clearable } from './Clearable';
import type { InputProps } from './inputProps';

export function DateInput(props: InputProps): ReactNode {
  const { question, answer, invalid, onChange } = props;
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { format } = useDates();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const day = answer?.toString();
  const shown = day ? format(day, 'LL') : t('form.chooseDate');

  function pick(): void {
    // Or the keyboard would come back afterwards, and scroll the form to the field that it left.
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <Clearable {...props}>
      <Touchable
        aria-label={`${question.label} ${shown}`}
        onPress={pick}
        style={[field.box, invalid && field.invalid]}
      >
        <Calendar size={20} color={colors.secondaryText} />
        <Text variant="input" muted={!day} style={layout.fill}>
          {shown}
        </Text>
      </Touchable>
      {picking && (
        <DatePicker
          title={question.label}
          initialDay={day ?? today}
          onDismiss={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onChange(picked);
          }}
        />
      )}
    </Clearable>
  );
}
