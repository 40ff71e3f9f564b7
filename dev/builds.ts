import { exec } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

export const repositoryRoot: string = path.join(import.meta.dirname, '..');

/** Keeps Expo's command line from calling home or waiting for a key press. */
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const notSource = /^(\.|node_modules$|dist$)|\.test\.tsx?$|\.tsbuildinfo$/;

function lastChange(file: string): number {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const children = readdirSync(file).filter((name) => !notSource.test(name));
  return Math.max(0, ...children.map((name) => lastChange(path.join(file, name))));
}

async function buildIfStale(workspace: string, otherSources: string[]): Promise<void> {
  const page = path.join(repositoryRoot, workspace, 'dist/index.html');
  const sources = [workspace, 'packages', 'package-lock.json', ...otherSources];
  if (sources.every((source) => lastChange(path.join(repositoryRoot, source)) < lastChange(page))) return;
  const began = new Date();
  await promisify(exec)(`npm run build --if-present -w ${workspace}`, {
    cwd: repositoryRoot,
    env: { ...process.env, ...expoEnvironment },
  });
  utimesSync(page, began, began);
}

/** Makes production builds of the console and of the phone app for a browser, where their sources have changed. */
export async function buildWebApps(): Promise<void> {
  await Promise.all([buildIfStale('apps/console', []), buildIfStale('dev/phone', ['apps/mobile'])]);
}

export async function servePhoneBuild(): Promise<{ url: string; stop(): void }> {
  const site = createServer(sirv(path.join(repositoryRoot, 'dev/phone/dist'), { single: true, etag: true }));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    stop: () => site.close().closeAllConnections(),
  };
}
