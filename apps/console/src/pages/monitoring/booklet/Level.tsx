import { acquiredLevel, skillLevels, type Rating } from '@tenon/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import classes from './Level.module.css';

/** A rating's level in words, over the steps that it has reached. */
export function Level({ rating }: { rating: Rating | undefined }): ReactNode {
  if (!rating) return <div className={classes.level}>{t('booklet.skills.unrated')}</div>;
  const { level } = rating;
  return (
    <div className={classes.level} data-rated data-acquired={level >= acquiredLevel || undefined}>
      {level} · {t(`booklet.skills.levels.level${level}`)}
      <div className={classes.steps}>
        {skillLevels.slice(1).map((step) => (
          <div key={step} data-reached={step <= level || undefined} />
        ))}
      </div>
    </div>
  );
}
