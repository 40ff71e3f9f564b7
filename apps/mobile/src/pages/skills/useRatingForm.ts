import type { SkillLevel } from '@tenon/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraft } from '../../hooks/useDraft';
import { useMe } from '../../hooks/usePeople';
import { useAccount } from '../../hooks/useServices';
import { selectLatestRatings } from '../../redux/skills';

export interface RatingForm {
  level: SkillLevel | undefined;
  comment: string;
  error: string | undefined;
  setLevel(level: SkillLevel): void;
  setComment(comment: string): void;
  /** Resolves to whether the rating is stored. If so, the form is blank again. */
  save(): Promise<boolean>;
}

/** It starts from the latest level given in the user's own role. */
export function useRatingForm(enrollmentId: string, skillId: string): RatingForm {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const { role } = useMe();
  const [entry, setEntry] = useState<{ level?: SkillLevel; error?: string; saving?: boolean }>({});
  const [comment, setComment] = useDraft('commentDrafts', `${enrollmentId}/${skillId}`);
  const standing = useAppSelector((state) => selectLatestRatings(state, enrollmentId).get(skillId)?.[role]);
  const { level = standing?.level, error, saving } = entry;

  function fail(error: string): false {
    setEntry({ level, error });
    return false;
  }

  async function save(): Promise<boolean> {
    if (saving) return false;
    if (level === undefined) return fail(t('skills.chooseLevel'));
    setEntry({ level, saving: true });
    try {
      await writes.rate({ enrollmentId, skillId, level, comment, activityId: null });
      setEntry({});
      setComment('');
      return true;
    } catch {
      return fail(t('common.notStored'));
    }
  }

  return { level, comment, error, setLevel: (level) => setEntry({ level }), setComment, save };
}
