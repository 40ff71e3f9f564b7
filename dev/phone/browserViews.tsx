import { colors, radii } from '@tenon/brand';
import type { ReactNode } from 'react';
import { DateSheet } from '../../apps/mobile/src/components/DateSheet';
import type { DatePickerProps, WebPageProps } from '../../apps/mobile/src/infrastructure/device';
import { fontFamilies } from '../../apps/mobile/src/theme/fonts';

const dateInputStyle = {
  padding: 16,
  border: 0,
  borderRadius: radii.card,
  background: colors.field,
  font: `16px ${fontFamilies[400]}`,
  outlineColor: colors.accentBright,
  outlineOffset: -2,
};

export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateSheet {...props}>
      {(day, setDay) => (
        <input
          type="date"
          aria-label={props.title}
          value={day}
          onChange={({ target }) => setDay(target.value)}
          style={dateInputStyle}
        />
      )}
    </DateSheet>
  );
}

export function WebPage({ url, title, onLoad }: WebPageProps): ReactNode {
  return <iframe src={url} title={title} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
