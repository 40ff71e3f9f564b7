import { Input, SegmentedControl, type SegmentedControlProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface SegmentedFieldProps extends SegmentedControlProps {
  label: string;
  description?: string;
  error?: ReactNode;
}

/** A choice among two or three, labelled like any other field. */
export function SegmentedField({ label, description, error, ...control }: SegmentedFieldProps): ReactNode {
  return (
    <Input.Wrapper labelElement="div" label={label} description={description} error={error}>
      <SegmentedControl aria-label={label} fullWidth mb={description ? 5 : 0} {...control} />
    </Input.Wrapper>
  );
}
