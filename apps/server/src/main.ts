// First, so that every schema is compiled when it is first used.
import 'zod/compile';
import closeWithGrace from 'close-with-grace';
import { runCommand } from './command';
import { createLog } from './log';
import { startServer } from './server';
import { readSettings } from './settings';

await runCommand(async () => {
  const log = createLog('info');
  const server = await startServer(readSettings(process.env), log);
  closeWithGrace({ logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'Stopping after an error');
    await server.stop();
    log.info('Stopped');
  });
});
