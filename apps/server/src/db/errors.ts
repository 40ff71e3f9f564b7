/** Socket errors, and PostgreSQL's classes for a lost connection, a lack of resources and a shutdown. */
const outageCodes = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN|08|53|57P|55P03|25P03)/;
/** The driver's own errors carry no code. */
const outageMessages = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isDatabaseDown(error: unknown): boolean {
  const { code = '', message } = error as Error & { code?: string };
  return outageCodes.test(code) || outageMessages.test(message);
}
