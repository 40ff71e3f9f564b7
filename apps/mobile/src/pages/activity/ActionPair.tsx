import type { ReactNode } from 'react';
import type { Action } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Screen';

/** A form's two buttons. */
export function ActionPair({ secondary, primary }: { secondary: Action; primary: Action }): ReactNode {
  return (
    <Footer>
      <ButtonRow buttons={[{ ...secondary, variant: 'soft' }, primary]} />
    </Footer>
  );
}
