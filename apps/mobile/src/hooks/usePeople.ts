import type { BookletRole, User } from '@tenon/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { selectMe, selectUsersById } from '../redux/lookups';
import { useAppSelector } from './useAppSelector';

type Member = User & { role: BookletRole };

/** For the screens of a signed-in user, who is never an admin. */
export function useMe(): Member {
  return useAppSelector(selectMe) as Member;
}

/** Gives a person's name from their id. */
export function useNameOf(): (userId: string | null) => string {
  const { t } = useTranslation();
  const users = useAppSelector(selectUsersById);
  return useCallback(
    (userId) => {
      const user = users.get(userId ?? '');
      return user && !user.deleted ? user.displayName : t('common.deletedUser');
    },
    [t, users],
  );
}
