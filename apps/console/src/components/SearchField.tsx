import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { SearchNormal1 } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';

interface SearchFieldProps {
  label: string;
  value: string;
  /** Called once typing pauses. */
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  // While the field has the focus, `value` trails behind what is typed.
  const [typed, setTyped] = useState<string | null>(null);
  const report = useDebouncedCallback(onChange, 250);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<SearchNormal1 size={18} aria-hidden />}
      w="18.5rem"
      maw="100%"
      maxLength={200}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        report(target.value);
      }}
      onBlur={() => {
        report.flush();
        setTyped(null);
      }}
    />
  );
}
