// Run by Gradle and Xcode on every build:
//   node generateNativeConfig.mts android-release|ios-release|ios-debug CONFIG_PATH OUTPUT_PATH
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist, { type PlistObject, type PlistValue } from 'plist';
import { z } from 'zod';

const INFO_PLIST_PATH = path.join(import.meta.dirname, '../ios/Tolka/Info.plist');

const debugConfigSchema = z
  .object({ googleIosClientId: z.string(), googleWebClientId: z.string() })
  .refine(config => config.googleIosClientId === '' || config.googleWebClientId !== '', {
    path: ['googleWebClientId'],
    error: 'must be set if googleIosClientId is set',
  });

const pageUrlSchema = z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' });

const releaseConfigSchema = debugConfigSchema.safeExtend({
  apiUrl: z
    .url({
      protocol: /^https$/,
      hostname: z.regexes.domain,
      error: 'must be an HTTPS URL with a domain name',
      abort: true,
    })
    // The app appends paths to it, and Socket.IO would take a path for a namespace.
    .refine(
      url => url.toLowerCase() === new URL(url).origin,
      'must have no path and no trailing slash'
    ),
  certificatePins: z
    .array(z.hash('sha256', { enc: 'base64', error: 'must be a base64 SHA-256 digest' }))
    .refine(pins => new Set(pins).size >= 2, 'must hold a current pin and a different backup pin'),
  termsOfUseUrl: pageUrlSchema,
  privacyPolicyUrl: pageUrlSchema,
});

type DebugConfig = z.infer<typeof debugConfigSchema>;
type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

function buildNetworkSecurityConfig({ apiUrl, certificatePins }: ReleaseConfig): string {
  const pinElements = certificatePins.map(pin => `      <pin digest="SHA-256">${pin}</pin>`);
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config>
    <domain includeSubdomains="false">${new URL(apiUrl).hostname}</domain>
    <pin-set>
${pinElements.join('\n')}
    </pin-set>
  </domain-config>
</network-security-config>
`;
}

function buildInfoPlist(
  { googleIosClientId }: DebugConfig,
  transportSecurity: PlistObject
): string {
  const infoPlist = plist.parse(readFileSync(INFO_PLIST_PATH, 'utf8')) as PlistObject;
  const urlTypes = [...(infoPlist.CFBundleURLTypes as PlistValue[])];
  if (googleIosClientId !== '') {
    // Google redirects to the client ID in reverse domain order.
    urlTypes.push({ CFBundleURLSchemes: [googleIosClientId.split('.').reverse().join('.')] });
  }
  return plist.build({
    ...infoPlist,
    CFBundleURLTypes: urlTypes,
    NSAppTransportSecurity: transportSecurity,
  });
}

/** WebSocketPinning.mm reads the same entry, so one list covers HTTP and the WebSocket. */
function buildPinnedInfoPlist(config: ReleaseConfig): string {
  const identities = config.certificatePins.map(pin => ({ 'SPKI-SHA256-BASE64': pin }));
  return buildInfoPlist(config, {
    NSPinnedDomains: { [new URL(config.apiUrl).hostname]: { NSPinnedLeafIdentities: identities } },
  });
}

function readConfig<Config>(configPath: string, schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(JSON.parse(readFileSync(configPath, 'utf8')));
  if (result.success) {
    return result.data;
  }
  for (const issue of result.error.issues) {
    // Xcode lists lines that start with "error:" as build errors.
    console.error(`error: ${configPath}: ${issue.path.join('.')} ${issue.message}`);
  }
  return process.exit(1);
}

const builders = {
  'android-release': (configPath: string): string =>
    buildNetworkSecurityConfig(readConfig(configPath, releaseConfigSchema)),
  'ios-release': (configPath: string): string =>
    buildPinnedInfoPlist(readConfig(configPath, releaseConfigSchema)),
  // Metro and the development API use plain HTTP on the local network.
  'ios-debug': (configPath: string): string =>
    buildInfoPlist(readConfig(configPath, debugConfigSchema), { NSAllowsLocalNetworking: true }),
};

const [target, configPath, outputPath] = z
  .tuple([z.enum(['android-release', 'ios-release', 'ios-debug']), z.string(), z.string()])
  .parse(process.argv.slice(2));
const output = builders[target](configPath);
mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, output);
