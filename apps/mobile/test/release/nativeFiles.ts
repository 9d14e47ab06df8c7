import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import plist, { type PlistObject } from 'plist';

export const APP_DIRECTORY = path.join(__dirname, '../..');

const REPEATED_ELEMENTS = ['uses-permission', 'intent-filter', 'service', 'string', 'pin'];

export function readText(filePath: string) {
  return readFileSync(path.resolve(APP_DIRECTORY, filePath), 'utf8');
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath)) as PlistObject;
}

/** Attributes become properties without their namespace: `android:name` is `name`. */
export function readXml(filePath: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => REPEATED_ELEMENTS.includes(name),
  }).parse(readText(filePath), true);
}
