import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { DATABASE_URL } from '../environment';
import { expect } from '../fixtures';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A second API process of the test deployment, behind a TCP proxy that can drop connections. */
export async function startApiProcess() {
  const port = await findFreePort();
  const sockets = new Set<Socket>();
  let child: ChildProcess;
  let log = '';

  async function startProcess(): Promise<void> {
    child = spawn('poetry', ['run', 'python', '-m', 'dev', '--no-worker'], {
      cwd: 'apps/server',
      env: { ...process.env, DATABASE_URL, API_PORT: String(port) },
    });
    [child.stdout, child.stderr].forEach(stream => stream?.on('data', chunk => (log += chunk)));
    await expect(() => fetch(`http://${HOST}:${port}/health`)).toPass({
      timeout: STARTUP_TIMEOUT_MS,
      intervals: [200],
    });
  }

  async function killProcess(): Promise<void> {
    child.kill('SIGKILL');
    await once(child, 'close');
  }

  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  const proxy = createServer({ noDelay: true }, downstream => {
    const pair = [downstream, connect({ port, host: HOST, noDelay: true })] as const;
    for (const socket of pair) {
      sockets.add(socket);
      // 'close' follows every error.
      socket.on('error', () => {});
      socket.on('close', () => {
        sockets.delete(socket);
        pair.forEach(side => side.destroy());
      });
    }
    pair[0].pipe(pair[1]).pipe(pair[0]);
  }).listen(0, HOST);
  await startProcess();

  return {
    url: `http://${HOST}:${(proxy.address() as AddressInfo).port}`,
    getLog: () => log,
    dropConnections,
    async restart(): Promise<void> {
      await killProcess();
      await startProcess();
    },
    async stop(): Promise<void> {
      proxy.close();
      dropConnections();
      await killProcess();
    },
  };
}
