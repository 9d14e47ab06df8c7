/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { createHash, generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, readPlist, readText, readXml } from './nativeFiles';

const PINS = ['current', 'backup'].map(key => createHash('sha256').update(key).digest('base64'));
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tolka-pinning-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function generateConfig(target: string, overrides = {}) {
  const configPath = path.join(temporaryDirectory, 'config.json');
  const outputPath = path.join(temporaryDirectory, target);
  const config = {
    apiUrl: 'https://API.example.org:8443',
    certificatePins: PINS,
    termsOfUseUrl: 'https://example.org/terms',
    privacyPolicyUrl: 'https://example.org/privacy',
    googleIosClientId: '',
    googleWebClientId: '34-cd.apps.googleusercontent.com',
    ...overrides,
  };
  writeFileSync(configPath, JSON.stringify(config));
  rmSync(outputPath, { force: true });
  const { status, stderr } = spawnSync(
    process.execPath,
    ['release/generateNativeConfig.mts', target, configPath, outputPath],
    { cwd: APP_DIRECTORY, encoding: 'utf8' }
  );
  return { status, stderr, outputPath };
}

test('an Android release pins the API host and forbids cleartext', () => {
  const { outputPath } = generateConfig('android-release');

  expect(readXml(outputPath)['network-security-config']).toEqual({
    'base-config': { cleartextTrafficPermitted: 'false' },
    'domain-config': {
      domain: { '#text': 'api.example.org', includeSubdomains: 'false' },
      'pin-set': { pin: PINS.map(pin => ({ '#text': pin, digest: 'SHA-256' })) },
    },
  });
});

test('an iOS release pins the API host and has no cleartext exception', () => {
  const { outputPath } = generateConfig('ios-release');

  expect(readPlist(outputPath).NSAppTransportSecurity).toEqual({
    NSPinnedDomains: {
      'api.example.org': {
        NSPinnedLeafIdentities: PINS.map(pin => ({ 'SPKI-SHA256-BASE64': pin })),
      },
    },
  });
});

test('an iOS debug build needs no API address or pins', () => {
  const { outputPath } = generateConfig('ios-debug', { apiUrl: '', certificatePins: [] });

  expect(readPlist(outputPath).NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});

test('a Google client ID adds its redirect scheme on iOS', () => {
  const googleIosClientId = '12-ab.apps.googleusercontent.com';
  const { outputPath } = generateConfig('ios-release', { googleIosClientId });

  expect(readPlist(outputPath).CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: ['com.googleusercontent.apps.12-ab'],
  });
});

describe.each(['android-release', 'ios-release'])('%s', target => {
  test.each([
    ['no API address', { apiUrl: '' }, 'apiUrl must be an HTTPS URL'],
    ['an HTTP address', { apiUrl: 'http://api.example.org' }, 'apiUrl must be an HTTPS URL'],
    ['a trailing slash', { apiUrl: 'https://api.example.org/' }, 'no trailing slash'],
    ['a path', { apiUrl: 'https://api.example.org/v1' }, 'no path'],
    [
      'an iOS Google client without the web client',
      { googleIosClientId: '12-ab.apps.googleusercontent.com', googleWebClientId: '' },
      'googleWebClientId must be set',
    ],
    ['no privacy policy', { privacyPolicyUrl: '' }, 'privacyPolicyUrl must be an HTTPS URL'],
    ['no pins', { certificatePins: [] }, 'backup pin'],
    ['the same pin twice', { certificatePins: [PINS[0], PINS[0]] }, 'backup pin'],
    ['a prefixed pin', { certificatePins: [PINS[0], `sha256/${PINS[1]}`] }, 'base64 SHA-256'],
  ])('fails with %s', (_, overrides, expectedMessage) => {
    expect(generateConfig(target, overrides)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

test.each([
  ['EC P-256', 65, () => generateKeyPairSync('ec', { namedCurve: 'P-256' })],
  ['RSA 2048', 270, () => generateKeyPairSync('rsa', { modulusLength: 2048 })],
])('the iOS WebSocket check has the DER header of an %s key', (_, keyLength, generateKeys) => {
  const keyInfo = generateKeys().publicKey.export({ type: 'spki', format: 'der' });
  const expectedHeader = keyInfo.subarray(0, -keyLength).toString('base64');

  expect(readText('ios/Tolka/WebSocketPinning.mm')).toContain(
    `@${keyLength} : @"${expectedHeader}"`
  );
});
