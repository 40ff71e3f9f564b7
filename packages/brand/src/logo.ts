/** The mark: a tenon above its mortise. Each part is outlined in its own color, which rounds its corners. */
export const logo = {
  side: 64,
  radius: 16,
  ground: '#463C37',
  outline: 3,
  parts: [
    { path: 'M15 15h34v11H37v13H27V26H15z', color: '#F58A1F' },
    { path: 'M15 32h6v13h22V32h6v18H15z', color: '#fff' },
  ],
} as const;

export const logoSvg: string = [
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.side} ${logo.side}">`,
  `<rect width="${logo.side}" height="${logo.side}" rx="${logo.radius}" fill="${logo.ground}"/>`,
  `<g stroke-width="${logo.outline}" stroke-linejoin="round">`,
  ...logo.parts.map(({ path, color }) => `<path d="${path}" fill="${color}" stroke="${color}"/>`),
  '</g></svg>',
].join('');
