/** Plain JavaScript, because an older Node cannot load the TypeScript scripts. */
import console from 'node:console';
import process from 'node:process';

const REQUIRED_NODE_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < REQUIRED_NODE_VERSION) {
  console.error(`Node ${REQUIRED_NODE_VERSION} is required; this is ${process.version}.`);
  process.exit(1);
}
