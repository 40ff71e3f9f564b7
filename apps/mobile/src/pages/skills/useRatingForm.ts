import type { SkillLevel } from '@tenon/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraft } from '../../hooks/useDraft';
import { useMe } from '../../hooks/usePeople';
import { useAccount } from '../../hooks/useServices';
import { selectLatestRatings } from '../../redux/skills';
import { RefusedWrite } from '../../sync/writes';

export interface RatingForm {
  level: SkillLevel | undefined;
  comment: string;
  error: string | undefined;
  setLevel(level: SkillLevel): void;
  setComment(comment: string): void;
  /** Resolves to whether the rating is stored. If so, the form is blank again. */
  save(): Promise<boolean>;
}

interface Entry {
  level?: SkillLevel;
  error?: string;
  saving?: boolean;
  queuedComment?: string;
}

/** It starts from the latest level given in the user's own role. */
export function useRatingForm(enrollmentId: string, skillId: string): RatingForm {
  const { t } = useTranslation();
  const { writes, saveDrafts } = useAccount();
  const { role } = useMe();
  const [entry, setEntry] = useState<Entry>({});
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
      if (entry.queuedComment === comment) await saveDrafts();
      else await writes.rate({ enrollmentId, skillId, level, comment, activityId: null });
      setEntry({});
      setComment('');
      return true;
    } catch (failure) {
      if (failure instanceof RefusedWrite) return fail(t('form.refused'));
      // It is queued all the same, so saving again must only try the disk again.
      setEntry({ level, error: t('common.notStored'), queuedComment: comment });
      return false;
    }
  }

  return { level, comment, error, setLevel: (level) => setEntry({ level }), setComment, save };
}
