import type { BookletRole, SkillLevel } from '@tenon/domain';
import { useTranslation } from 'react-i18next';

/** A level in words: in the first person from an apprentice, and in the third from those who follow them. */
export function useLevelName(): (level: SkillLevel, rater: BookletRole) => string {
  const { t } = useTranslation();
  return (level, rater) => t(`common.${rater === 'apprentice' ? 'ownLevels' : 'theirLevels'}.${level}`);
}
