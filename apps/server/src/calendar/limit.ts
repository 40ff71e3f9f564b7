import { limits } from '@tenon/domain';
import { Refusal } from '../http/refusal';

export function checkHighlightCount(count: number): void {
  if (count > limits.highlightsPerCohort) {
    throw new Refusal('too_large', `A cohort may have at most ${limits.highlightsPerCohort} highlights.`);
  }
}
