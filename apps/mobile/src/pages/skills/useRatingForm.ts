import type { SkillLevel } from '@tenon/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMe } from '../../hooks/usePeople';
import { useAccount } from '../../hooks/useServices';
import { selectLatestRatings } from '../../redux/skills';

interface Entry {
  level?: SkillLevel;
  comment: string;
  error?: string;
  saving?: boolean;
}

export interface RatingForm extends Entry {
  edit(changes: Partial<Entry>): void;
  /** Resolves to whether the rating is stored. If so, the form is blank again. */
  save(): Promise<boolean>;
}

const blank: Entry = { comment: '' };

/** It starts from the latest level given in the user's own role. */
export function useRatingForm(enrollmentId: string, skillId: string): RatingForm {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const { role } = useMe();
  const [entry, setEntry] = useState(blank);
  const standing = useAppSelector((state) => selectLatestRatings(state, enrollmentId).get(skillId)?.[role]);
  const { level = standing?.level, comment } = entry;

  function fail(error: string): false {
    setEntry({ level, comment, error });
    return false;
  }

  async function save(): Promise<boolean> {
    if (entry.saving) return false;
    if (level === undefined) return fail(t('skills.chooseLevel'));
    setEntry({ level, comment, saving: true });
    try {
      await writes.rate({ enrollmentId, skillId, level, comment, activityId: null });
      setEntry(blank);
      return true;
    } catch {
      return fail(t('common.notStored'));
    }
  }

  return { ...entry, level, save, edit: (changes) => setEntry({ level, comment, ...changes }) };
}
