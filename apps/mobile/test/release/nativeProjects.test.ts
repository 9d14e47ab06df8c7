/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig, dependencies } from '../../package.json';
import { APP_DIRECTORY, readPlist, readText, readXml } from './nativeFiles';

const CLI_TIMEOUT_MS = 120_000;
const ANDROID_MAIN = 'android/app/src/main';
const { manifest } = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
const infoPlist = readPlist('ios/Tolka/Info.plist');
const xcodeProject = readText('ios/Tolka.xcodeproj/project.pbxproj');

function findFiles(pattern: string) {
  return globSync(pattern, { cwd: APP_DIRECTORY });
}

function findMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]!);
}

function getNames(elements: { name: string }[]) {
  return elements.map(element => element.name);
}

function readStringNames(directory: string) {
  return getNames(readXml(`${ANDROID_MAIN}/res/${directory}/strings.xml`).resources.string);
}

function runCli(...cliArguments: string[]) {
  const cliPath = path.join(APP_DIRECTORY, '../../node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

describe('the React Native CLI', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tolka-codegen-'));
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  function generateSpecs(platform: string, pattern: string) {
    runCli('codegen', '--platform', platform, '--outputPath', outputDirectory);
    return globSync(path.join(outputDirectory, pattern)).map(readText).join('\n');
  }

  test(
    'autolinks every dependency with native code on both platforms',
    () => {
      const config = JSON.parse(runCli('config'));
      const nativeDependencies = Object.keys(dependencies).filter(
        name =>
          name !== 'react-native' && findFiles(`../../node_modules/${name}/*.podspec`).length > 0
      );

      const linkedDependencies = nativeDependencies.filter(name => {
        const platforms = config.dependencies[name]?.platforms;
        return platforms?.android && platforms?.ios;
      });

      expect(linkedDependencies).toEqual(nativeDependencies);
    },
    CLI_TIMEOUT_MS
  );

  test(
    'generates Android specs whose methods the Kotlin modules all override',
    () => {
      const specNames = readdirSync(path.join(APP_DIRECTORY, codegenConfig.jsSrcsDir)).map(
        fileName => path.parse(fileName).name
      );
      const specs = generateSpecs('android', `**/{${specNames.join(',')}}Spec.java`);
      const modules = findFiles(`${ANDROID_MAIN}/**/*Module.kt`).map(readText).join('\n');

      const expectedMethods = findMatches(specs, /public abstract \w+ (\w+)\(/g);

      expect(expectedMethods).toContain('purchase');
      expect(findMatches(modules, /override fun (\w+)\(/g)).toEqual(
        expect.arrayContaining(expectedMethods)
      );
    },
    CLI_TIMEOUT_MS
  );

  test(
    'generates iOS protocols whose methods the Objective-C++ modules all implement',
    () => {
      const header = generateSpecs('ios', `**/${codegenConfig.name}.h`);
      const selectorPattern = /^- \(void\)(\w+)/gm;

      for (const className of Object.values(codegenConfig.ios.modulesProvider)) {
        const source = readText(`ios/Tolka/${className}.mm`);
        const [protocolName] = findMatches(source, /<(Native\w+Spec)>/g);
        const [protocol] = findMatches(header, RegExp(`@protocol ${protocolName}(.*?)@end`, 'gs'));

        expect(findMatches(source, selectorPattern)).toEqual(
          expect.arrayContaining(findMatches(protocol!, selectorPattern))
        );
      }
    },
    CLI_TIMEOUT_MS
  );
});

describe('the Android project', () => {
  test('has only well-formed XML', () => {
    expect(() => findFiles('android/app/src/**/*.xml').forEach(readXml)).not.toThrow();
  });

  test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
    'refers to existing paths in %s',
    file => {
      const gradlePath = path.join(APP_DIRECTORY, 'android', file);
      const paths = findMatches(readText(gradlePath), /["'](\.\.\/[^"']+)["']/g);

      expect(paths.filter(entry => !existsSync(path.join(gradlePath, '..', entry)))).toEqual([]);
    }
  );

  test('has a class for every component in the manifest', () => {
    const { application } = manifest;
    const expectedFiles = getNames([application, application.activity, ...application.service])
      .filter(name => name.startsWith('.'))
      .map(name => `${ANDROID_MAIN}/java/com/tolka/app${name.replaceAll('.', '/')}.kt`);

    expect(findFiles(`${ANDROID_MAIN}/**/*.kt`)).toEqual(expect.arrayContaining(expectedFiles));
  });

  test('defines every resource that it refers to', () => {
    const resourceFiles = findFiles('android/app/src/*/res/*/*.xml');
    const sources = findFiles(`${ANDROID_MAIN}/**/*.{kt,xml}`).map(readText).join('\n');
    const definedNames = [
      ...resourceFiles.map(file => path.parse(file).name),
      ...findMatches(sources, /(?:<(?:string|color|style) name="|@\+id\/)(\w+)/g),
    ];

    // AppCompat defines the resources with the prefix abc_.
    const usedNames = findMatches(sources, /(?:(?<!android\.)\bR\.\w+\.|"@\w+\/)(?!abc_)(\w+)/g);

    expect(usedNames.filter(name => !definedNames.includes(name))).toEqual([]);
  });

  test('translates every string into Spanish', () => {
    expect(['app_name', ...readStringNames('values-es')]).toEqual(readStringNames('values'));
  });

  test('permits cleartext in the debug source set only', () => {
    const files = findFiles('android/app/src/**/*.xml');

    expect(files.filter(file => /cleartext\w*="true"/i.test(readText(file)))).toEqual([
      'android/app/src/debug/res/xml/network_security_config.xml',
    ]);
  });

  test('excludes app data from backups', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('gives the dictation service no event subscription and no gesture or key access', () => {
    expect(
      readXml(`${ANDROID_MAIN}/res/xml/dictation_service.xml`)['accessibility-service']
    ).toEqual({
      accessibilityFeedbackType: 'feedbackGeneric',
      accessibilityFlags: 'flagRetrieveInteractiveWindows',
      canRetrieveWindowContent: 'true',
      description: '@string/dictation_service_description',
      isAccessibilityTool: 'false',
    });
  });

  test('performs no accessibility action but setting the text and the cursor', () => {
    const sources = findFiles(`${ANDROID_MAIN}/**/*.kt`).map(readText).join('\n');

    expect(findMatches(sources, /perform\w*Action\(([\w.]+)/g)).toEqual([
      'AccessibilityNodeInfo.ACTION_SET_TEXT',
      'AccessibilityNodeInfo.ACTION_SET_SELECTION',
    ]);
  });
});

describe('the iOS project', () => {
  test('compiles every source file', () => {
    const sourceNames = findFiles('ios/Tolka/*.{swift,mm}').map(file => path.basename(file));

    const compiledNames = findMatches(xcodeProject, /\/\* (\S+) in Sources \*\/,/g);

    expect(compiledNames.sort()).toEqual(sourceNames.sort());
  });

  test('defines every object that it refers to', () => {
    const definedIds = findMatches(xcodeProject, /^\t\t([0-9A-F]{24})\b.* = \{/gm);

    const usedIds = findMatches(xcodeProject, /\b([0-9A-F]{24})\b/g);

    expect(usedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  test('registers every bundled font', () => {
    const fontPaths = findFiles('assets/fonts/*.ttf').map(file => path.relative('assets', file));

    expect(infoPlist.UIAppFonts).toEqual(fontPaths.sort());
  });

  test('explains every permission that the Podfile enables', () => {
    const [permissionList] = findMatches(readText('ios/Podfile'), /setup_permissions\((.*)\)/g);
    const expectedKeys = findMatches(permissionList!, /'(\w+)'/g).map(
      permission => `NS${permission}UsageDescription`
    );

    expect(expectedKeys.filter(key => !infoPlist[key])).toEqual([]);
  });

  test('translates every usage description into Spanish', () => {
    const spanishKeys = findMatches(readText('ios/Tolka/es.lproj/InfoPlist.strings'), /^"(\w+)"/gm);

    expect(spanishKeys).toEqual(Object.keys(infoPlist).filter(key => key.endsWith('Description')));
  });
});

test('both platforms register the application ID as the sign-on redirect scheme', () => {
  const [applicationId] = findMatches(
    readText('android/app/build.gradle'),
    /applicationId "(.+)"/g
  );

  expect(manifest.application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: applicationId } })
  );
  expect(infoPlist.CFBundleURLTypes).toContainEqual(
    expect.objectContaining({ CFBundleURLSchemes: [applicationId] })
  );
});
