// First, so that every schema is compiled when it is first used.
import 'zod/compile';
import closeWithGrace from 'close-with-grace';
import memoize from 'memoize';
import { runCommand } from './command';
import { createLog } from './log';
import { startServer } from './server';
import { readSettings } from './settings';

const stopSignals = ['SIGINT', 'SIGTERM'] as const;

await runCommand(async () => {
  const log = createLog('info');
  const server = await startServer(readSettings(process.env), log);
  const { close } = closeWithGrace({ logger: log, skip: [...stopSignals] }, async ({ err }) => {
    if (err) log.error({ err }, 'Stopping after an error');
    await server.stop();
    log.info('Stopped');
  });
  // Ctrl-C comes twice, from the terminal and from npm, and the library would take the second as an order to quit at once.
  const closeOnce = memoize(close);
  for (const signal of stopSignals) process.on(signal, () => closeOnce());
});
