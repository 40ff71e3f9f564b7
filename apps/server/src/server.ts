import type { FastifyBaseLogger } from 'fastify';
import { migrate } from './db/migrate';
import { createHttpApp } from './http/app';
import { startJobs } from './jobs/runner';
import { closeServices, createServices, type Services } from './services';
import type { Settings } from './settings';

export interface RunningServer {
  services: Services;
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  log: FastifyBaseLogger,
  { now = () => new Date(), crontab }: { now?: () => Date; crontab?: string } = {},
): Promise<RunningServer> {
  const services = createServices(settings, log, now);
  await migrate(services);
  await services.nudges.listen();
  const jobs = await startJobs(services, crontab);
  const app = await createHttpApp(services);
  await app.listen({ port: settings.PORT, host: settings.HOST });
  return {
    services,
    async stop() {
      await app.close();
      await jobs.stop();
      await closeServices(services);
    },
  };
}
