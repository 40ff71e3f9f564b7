import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { currentBlocks, latestRatingsBySkill, type Framework } from '@tenon/domain';
import { selectRatings } from './booklets';

/** The blocks that have something to rate. */
export const blocksOf = weakMapMemoize((framework: Framework | undefined) =>
  currentBlocks(framework).filter(({ skills }) => skills.length > 0),
);

export const selectLatestRatings = createSelector([selectRatings], (ratings) =>
  latestRatingsBySkill(ratings),
);
