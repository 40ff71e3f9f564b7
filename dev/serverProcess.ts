import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import manifest from '../package.json';
import { repositoryRoot } from './builds';
import { freePort } from './ports';

const commands = { build: manifest.scripts.start, source: 'exec node --import tsx apps/server/src/main.ts' };

export interface ServerProcess {
  url: string;
  pid: number;
  /** The lines that it has printed, on either output. */
  log: string[];
  /** Gives its exit code, or null and the signal that ended it. */
  stop(signal?: NodeJS.Signals): Promise<unknown[]>;
}

/** The production entry point as a process of its own, given nothing but its settings, once it listens. */
export async function startServerProcess(
  from: keyof typeof commands,
  environment: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await freePort());
  const env = { ...environment, PORT: port, PATH: process.env.PATH };
  const child = spawn(commands[from], { shell: true, cwd: repositoryRoot, env });
  const ended = once(child, 'close');
  const log: string[] = [];
  await new Promise((resolve, reject) => {
    void ended.then(() => reject(new Error(`The server did not start: ${log.join('\n')}`)));
    for (const output of [child.stdout, child.stderr]) {
      createInterface(output).on('line', (line) => {
        log.push(line);
        if (line.includes('listening')) resolve(line);
      });
    }
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    log,
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}
