import { ActionIcon, type ActionIconProps } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

interface IconButtonProps extends ActionIconProps {
  icon: Icon;
  label: string;
  onClick(): void;
}

export function IconButton({ icon: Glyph, label, ...button }: IconButtonProps): ReactNode {
  return (
    <ActionIcon aria-label={label} title={label} {...button}>
      <Glyph size={18} aria-hidden />
    </ActionIcon>
  );
}
