import { colors, tones } from './tokens';

/** A dot, a tick and an exclamation mark: round-capped strokes in a square of 10, so that shape tells them apart. */
export const dueMarkStrokes = {
  open: { d: 'M5 5h.01', stroke: colors.text, strokeWidth: 5.5 },
  done: { d: 'M1.6 5.4 4 7.8l4.4-5.2', stroke: tones.done.ink, strokeWidth: 2 },
  late: { d: 'M5 1.2v3.9M5 8.7h.01', stroke: tones.late.ink, strokeWidth: 2.4 },
} as const;
