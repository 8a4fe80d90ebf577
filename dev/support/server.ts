import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import { Client } from 'pg';

import { DevServerClient } from '../src/devServerClient';
import { BINARY_DIRECTORY } from './paths';

export class TestServer extends DevServerClient {
  constructor(
    readonly port: number,
    private readonly databaseUrl: string,
  ) {
    super(`http://localhost:${port}`);
  }

  /** Runs `oblo create-building` and returns the manager's invitation code that it prints. */
  async createBuilding(name: string, managerOrg: string): Promise<string> {
    const { stdout } = await promisify(execFile)(
      path.join(BINARY_DIRECTORY, 'oblo'),
      ['create-building', '-name', name, '-manager-org', managerOrg],
      { env: { ...process.env, DATABASE_URL: this.databaseUrl } },
    );
    const code = /^Manager code: (\S+)$/m.exec(stdout)?.[1];
    if (!code) throw new Error(`oblo create-building printed no invitation code: ${stdout}`);
    return code;
  }
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`).finally(() => client.end());
}

/** Runs `callback` against a dev server with an empty database of its own. The log goes to `outputDirectory`. */
export async function runWithServer(
  outputDirectory: string,
  callback: (server: TestServer) => Promise<void>,
) {
  const databaseName = `oblo_playwright_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const server = new TestServer(await getPort(), databaseUrl);

  await mkdir(outputDirectory, { recursive: true });
  const logPath = path.join(outputDirectory, 'server.log');
  const log = await open(logPath, 'w');
  const child = spawn(path.join(BINARY_DIRECTORY, 'dev'), ['-seed=false'], {
    cwd: outputDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: String(server.port) },
    stdio: ['ignore', log.fd, log.fd],
  });
  const exit = once(child, 'exit');

  async function getStatus() {
    if (child.exitCode !== null) throw new Error(`The dev server exited: ${await readFile(logPath, 'utf8')}`);
    const response = await fetch(`${server.url}/readyz`).catch(() => undefined);
    return response?.status;
  }

  try {
    await expect.poll(getStatus, { timeout: 60_000, intervals: [50] }).toBe(200);
    await callback(server);
  } finally {
    child.kill();
    await exit;
    await log.close();
    await dropDatabase(databaseName);
  }
}
