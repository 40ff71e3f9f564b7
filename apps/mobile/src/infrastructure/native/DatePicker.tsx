import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors } from '@tenon/brand';
import type { Day } from '@tenon/domain';
import moment from 'moment';
import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { DateSheet } from '../../components/DateSheet';
import { useDates } from '../../hooks/useDates';
import type { DatePickerProps } from '../device';

// The picker works in the device's zone. No change of clocks moves noon to another day.
const noonOf = (day: Day): Date => moment(day).hour(12).toDate();
const dayOf = (date: Date): Day => moment(date).format('YYYY-MM-DD');

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { locale } = useDates();
  return (
    <DateSheet {...props}>
      {(day, setDay) => (
        <DateTimePicker
          mode="date"
          display="inline"
          themeVariant="light"
          accentColor={colors.accent}
          locale={locale}
          value={noonOf(day)}
          onValueChange={(_, date) => setDay(dayOf(date))}
          style={{ alignSelf: 'center' }}
        />
      )}
    </DateSheet>
  );
}

/** Android's picker is a dialog of its own. As a component it would open again at each render. */
function AndroidDatePicker({ initialDay, onPick, onDismiss }: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(initialDay),
      onValueChange: (_, date) => onPick(dayOf(date)),
      onDismiss,
    }),
  );
  useEffect(() => void open(), []);
  return null;
}

export const DatePicker: ComponentType<DatePickerProps> =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
