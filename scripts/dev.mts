/** Starts the API, the worker, Metro and the browser preview. Ctrl-C stops them all. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

function findMissingPrerequisite(): string | undefined {
  if (!existsSync('node_modules/concurrently')) {
    return "The app's packages are not installed. Run: npm ci";
  }
  if (spawnSync('poetry', ['--version']).error) {
    return 'Poetry was not found. Install Poetry 2: https://python-poetry.org/docs/';
  }
  // Any `poetry run` creates an empty environment, so the directory alone proves nothing.
  if (!existsSync('apps/server/.venv/bin/uvicorn')) {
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

// A static import would fail before the check for the app's packages.
const { default: concurrently } = await import('concurrently');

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
