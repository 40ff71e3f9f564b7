import { samplePassword } from './people';
import { sampleEmail, sampleNames } from './sample/center';

function lines(rows: Record<string, string>): string {
  return Object.entries(rows)
    .map(([label, value]) => `  ${label.padEnd(12)}${value}`)
    .join('\n');
}

/** Where everything runs, and how to sign in. */
export function welcome(addresses: Record<string, string>, invitationCode: string | undefined): string {
  const logins = {
    Apprentice: sampleEmail(sampleNames.apprentice),
    Tutor: sampleEmail(sampleNames.tutor),
    Referent: sampleEmail(sampleNames.referent),
    Graduate: `${sampleEmail(sampleNames.graduate)} (has an apprenticeship record)`,
    Admin: `${sampleEmail(sampleNames.admin)} (in the console)`,
  };
  return [
    `\nTenon is running. Ctrl-C stops it.\n\n${lines(addresses)}\n`,
    `Sample logins, all with the password "${samplePassword}":\n\n${lines(logins)}\n`,
    invitationCode && `Unused invitation: ${sampleEmail(sampleNames.invitee)}, code ${invitationCode}\n`,
  ].join('\n');
}
