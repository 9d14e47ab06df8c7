// Builds the release bundle and its Hermes bytecode for both platforms into build/bundle/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../build/bundle');
const NON_RELEASE_DIRECTORIES = ['dev', 'test'].map(name => path.join(APP_DIRECTORY, name, '/'));

// React Native depends on the compiler version that matches its runtime.
const appRequire = createRequire(path.join(APP_DIRECTORY, 'package.json'));
const reactNativeRequire = createRequire(appRequire.resolve('react-native/package.json'));
const HERMES_COMPILER = path.join(
  path.dirname(reactNativeRequire.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    // Hermes optimizes the bytecode, so the native release builds skip minification too.
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--assets-dest': path.join(OUTPUT_DIRECTORY, platform),
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync('npx', ['react-native', 'bundle', ...Object.entries(options).flat()], {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertReleaseCodeOnly(bundlePath: string): void {
  const sourceMap: IndexMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sections.flatMap(section => section.map.sources);
  if (!sources.includes(path.join(APP_DIRECTORY, 'index.js'))) {
    throw new Error(`${bundlePath}.map does not list index.js by its absolute path`);
  }
  const devSources = sources.filter(source =>
    NON_RELEASE_DIRECTORIES.some(directory => source.startsWith(directory))
  );
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${devSources.join('\n')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertReleaseCodeOnly(bundlePath);
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of bytecode, no development code`);
}
