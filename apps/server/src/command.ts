import { isDatabaseDown } from './db/errors';

/** Runs a command-line entry point, and reports its failure in one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const { message, code } = error as Error & { code?: string };
    console.error(
      isDatabaseDown(error) ? `PostgreSQL does not answer at DATABASE_URL: ${message || code}` : message,
    );
    process.exit(1);
  }
}
