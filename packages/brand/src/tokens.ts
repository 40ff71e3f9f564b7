export const colors = {
  canvas: '#F2F2F7',
  card: '#FFFFFF',
  field: '#F3F1EC',
  hairline: '#E7E5E4',
  text: '#1C1917',
  secondaryText: '#6A625C',
  /** The tab pill, the sidebar and the sign-in button. */
  timber: '#463C37',
  timberSelected: '#675F5B',
  onTimberInactive: '#D6CFCA',
  /** Dark enough for text and buttons. */
  accent: '#B94700',
  /** For rings, bars and focus only: it is too light for text. */
  accentBright: '#E56F00',
} as const;

/** Pairs of ink and ground, each with a contrast of 4.5 or more. */
export const tones = {
  accent: { ink: '#B94700', ground: '#FDEEDF' },
  center: { ink: '#28587F', ground: '#DFECF7' },
  company: { ink: '#8F4A0B', ground: '#FCEBD7' },
  exam: { ink: '#86296B', ground: '#F7E2F0' },
  other: { ink: '#57534E', ground: '#E9E6E1' },
  done: { ink: '#047857', ground: '#E3F6EC' },
  pending: { ink: '#92530A', ground: '#FFF5D9' },
  late: { ink: '#BE123C', ground: '#FFECEF' },
} as const;
export type Tone = keyof typeof tones;

/** Stronger fills, for year views and charts, whose marks are too small for a pale ground. */
export const fills = {
  center: '#8DB7DC',
  company: '#F6C48D',
  exam: '#B4519A',
  other: '#CFC9C3',
  free: '#F6F5F3',
} as const;

export const typeScale = {
  title: { size: 26, weight: 700, tracking: -0.6 },
  heading: { size: 19, weight: 700, tracking: -0.3 },
  row: { size: 15, weight: 600, tracking: 0 },
  body: { size: 15, weight: 400, tracking: 0 },
  input: { size: 16, weight: 400, tracking: 0 },
  caption: { size: 13, weight: 500, tracking: 0 },
  chip: { size: 12, weight: 600, tracking: 0 },
} as const;

export const radii = { card: 16, summary: 22, sheet: 24, icon: 12 } as const;

export const sizes = {
  gutter: 20,
  field: 52,
  button: 56,
  iconSquare: 38,
  tabPill: 62,
  tabInset: 16,
  touch: 44,
} as const;
