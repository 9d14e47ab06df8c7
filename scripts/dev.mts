/** Starts the API, the worker, Metro and the browser preview. Ctrl-C stops them all. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const REQUIRED_NODE_VERSION = 24;

function findMissingPrerequisite(): string | undefined {
  if (Number.parseInt(process.versions.node, 10) < REQUIRED_NODE_VERSION) {
    return `Node ${REQUIRED_NODE_VERSION} is required; this is ${process.version}.`;
  }
  if (spawnSync('poetry', ['--version']).error) {
    return 'Poetry was not found. Install Poetry 2: https://python-poetry.org/docs/';
  }
  if (!existsSync('apps/server/.venv')) {
    return "The server's packages are not installed. Run: poetry -C apps/server install";
  }
  return undefined;
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

// Checked first and alone, so that its one-line error is not lost among the other output.
const serviceCheck = spawnSync('poetry', ['run', 'python', '-m', 'dev.prerequisites'], {
  cwd: 'apps/server',
  stdio: 'inherit',
});
if (serviceCheck.status !== 0) {
  process.exit(1);
}

console.log(`Open Tolka at http://localhost:${process.env.PREVIEW_PORT ?? 5173}`);
const { result } = concurrently(
  [
    { name: 'server', command: 'poetry run python -m dev', cwd: 'apps/server' },
    { name: 'metro', command: 'npm run --silent start', cwd: 'apps/mobile' },
    { name: 'preview', command: 'npm run --silent preview', cwd: 'apps/mobile' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }
);
result.catch(() => {
  process.exitCode = 1;
});
