/** What makes one trade's booklets read as its own. */
export interface Trade {
  name: string;
  framework: string;
  blocks: Record<string, string[]>;
  /** Each company with its tutor. */
  companies: [company: string, tutor: string][];
  referent: string;
  tasks: string[];
  safetyTitle: string;
  /** The days of the training on which the year's forms are due, in their order. */
  dueOnDays: number[];
  difficulties: string[];
  goals: string[];
  advice: string[];
  /** A drawing, in place of a photo of the apprentice's work. */
  workSvg: string;
}

function drawing(ground: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90"><rect width="120" height="90" fill="${ground}"/>${shapes}</svg>`;
}

function baguette(top: number): string {
  const cuts = [24, 42, 60, 78].map((left) => `M${left} ${top + 11}l16-6`).join('');
  return `<rect x="12" y="${top}" width="96" height="16" rx="8" fill="#C9843E"/><path d="${cuts}" stroke="#F4DDB2" stroke-width="2.6" stroke-linecap="round"/>`;
}

export const bakery: Trade = {
  name: 'Bakery',
  framework: 'Baker, level 3',
  blocks: {
    'Bread making': [
      'Weigh and mix a dough',
      'Shape and score baguettes',
      'Control fermentation',
      'Run a deck oven',
      'Keep a sourdough starter',
      'Make wholemeal and rye breads',
    ],
    Viennoiserie: [
      'Laminate a croissant dough',
      'Shape croissants and pains au chocolat',
      'Make and plait a brioche',
      'Cook a pastry cream',
    ],
    'Hygiene and safety': [
      'Clean and disinfect a workstation',
      'Keep the cold chain',
      'Label allergens',
      'Limit flour dust',
      'Lift sacks and trays safely',
    ],
    'Supplies and stock': [
      'Check a delivery against its order',
      'Rotate stock by date',
      'Work out quantities for the day’s orders',
    ],
    'Working with others': ['Hand over to the next shift', 'Describe a product to the sales team'],
  },
  companies: [
    ['Maison Lefèvre', 'Marc Lefèvre'],
    ['Au Levain d’Antan', 'Sophie Marchand'],
    ['Boulangerie du Port', 'Karim Haddad'],
    ['Le Fournil des Halles', 'Élise Fontaine'],
  ],
  referent: 'Nadia Benali',
  tasks: ['Mixing', 'Shaping', 'Baking', 'Viennoiserie', 'Cleaning', 'Deliveries'],
  safetyTitle: 'Food safety',
  dueOnDays: [24, 80, 126, 129, 136, 142, 227, 297],
  difficulties: [
    'Keeping up with the shaping on Saturday mornings, when we make 400 baguettes.',
    'Telling when the dough has proved enough. I put two batches in too early.',
    'The 4 a.m. starts. It is getting easier now that I go to bed earlier.',
    'Laminating when the room is warm: the butter keeps breaking through.',
  ],
  goals: [
    'Run the morning bake alone',
    'Get an even ear on every baguette',
    'Take charge of the sourdough starter',
  ],
  advice: [
    'Good, regular work. Trust your hands more than the clock when you check the dough.',
    'Always on time and well liked. Set up your station before you start and speed will follow.',
    'Clear progress in shaping. Next we will spend two mornings a week at the oven.',
  ],
  workSvg: drawing('#5B4A3F', [14, 37, 60].map(baguette).join('')),
};

export const joinery: Trade = {
  name: 'Joinery',
  framework: 'Joiner, level 3',
  blocks: {
    'Preparing a job': [
      'Read a workshop drawing',
      'Take measurements on site',
      'Write a cutting list',
      'Choose and sort timber',
    ],
    Making: [
      'Plane and thickness a board',
      'Cut a mortise and tenon',
      'Set up the spindle moulder',
      'Glue and clamp a frame',
      'Sand and finish a surface',
    ],
    Fitting: ['Hang an interior door', 'Fit and seal a window', 'Lay a wooden floor'],
    'Safety and upkeep': [
      'Use machine guards and extraction',
      'Sharpen chisels and plane irons',
      'Sort workshop waste',
    ],
  },
  companies: [
    ['Atelier Moreau', 'Julien Moreau'],
    ['Bois & Lumière', 'Anna Kowalska'],
    ['Menuiserie Da Silva', 'Paulo Da Silva'],
    ['Les Escaliers de l’Ouest', 'Hélène Guérin'],
  ],
  referent: 'Thomas Girard',
  tasks: ['Marking out', 'Machining', 'Assembly', 'Finishing', 'Fitting on site', 'Tool upkeep'],
  safetyTitle: 'Machine safety',
  dueOnDays: [31, 59, 101, 119, 140, 157, 199, 262],
  difficulties: [
    'Getting a frame square before the glue sets.',
    'Fitting a window in an old wall where nothing is level.',
    'Reading the grain so that the planer does not tear it out.',
  ],
  goals: [
    'Hang a door without help',
    'Cut a tenon that fits first time',
    'Write the cutting list for a whole job',
  ],
  advice: [
    'Careful and tidy. Mark your reference faces every time, even on small pieces.',
    'Good with customers on site. Keep practising your sharpening.',
  ],
  workSvg: drawing(
    '#6B7A80',
    '<path d="M8 34h46v6h18v12H54v6H8z" fill="#E2B77F"/><path d="M82 8h26v74H82z" fill="#C99658"/><path d="M82 40h18v12H82z" fill="#7A5630"/>',
  ),
};
