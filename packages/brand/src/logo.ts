/** The mark: a tenon above its mortise. */
export const logoSvg: string =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
  '<rect width="64" height="64" rx="16" fill="#463C37"/>' +
  '<g stroke-width="3" stroke-linejoin="round">' +
  '<path d="M15 15h34v11H37v13H27V26H15z" fill="#F58A1F" stroke="#F58A1F"/>' +
  '<path d="M15 32h6v13h22V32h6v18H15z" fill="#fff" stroke="#fff"/>' +
  '</g></svg>';
