const firstNames = ['Léa', 'Noah', 'Chloé', 'Yanis', 'Maëlle', 'Hugo'];
const lastNames = ['Garcia', 'Diallo', 'Roux', 'Nguyen', 'de La Rochefoucauld-Montbel'];

/** A center's list as it keeps it: 10 tutors and one referent, whatever the number of apprentices. */
export function rosterRows(domain, count = 30) {
  const header = [
    'Nom',
    'Prénom',
    'Né(e) le',
    'Courriel',
    'Classe',
    'Entreprise',
    'Maître d’apprentissage',
    'Mail MA',
    'Référent',
  ];
  const rows = Array.from({ length: count }, (_, n) => [
    lastNames[n % 5],
    firstNames[n % 6],
    `${10 + (n % 18)}/03/2008`,
    `apprenti${n}@${domain}`,
    'CAP Boulanger',
    `Boulangerie ${lastNames[(n + 1) % 5]}`,
    `${n % 2 ? 'Marc' : 'Sophie'} ${lastNames[(n + 1) % 5]}`,
    `tuteur${n % 10}@${domain}`,
    `Karim Haddad <karim@${domain}>`,
  ]);
  return [header, ...rows];
}

export const asCsv = (rows) => rows.map((cells) => cells.join(';')).join('\r\n');
