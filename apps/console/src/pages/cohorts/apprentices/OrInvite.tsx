import type { BookletRole, User } from '@tenon/domain';
import type { ReactNode } from 'react';

interface OrInviteProps {
  role: BookletRole;
  onInvited(userId: string): void;
  children(invited: User[]): ReactNode;
}

export function OrInvite({ children }: OrInviteProps): ReactNode {
  return children([]);
}
