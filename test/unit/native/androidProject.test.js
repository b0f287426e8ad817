import { existsSync, readFileSync } from 'node:fs';
import { difference } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { EXPORT_DIRECTORY } from '../../../src/constants/storageKeys.js';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'uses-permission',
});

const readXml = (filePath) => xmlParser.parse(readFileSync(filePath, 'utf8'));

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

const listLibraryPermissions = () => Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies)
  .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
  .filter((manifestPath) => existsSync(manifestPath))
  .flatMap((manifestPath) => readXml(manifestPath).manifest['uses-permission'] ?? []);

test.each([
  ['src/assets/fonts', 'fonts'],
  ['src/assets/sounds', 'sounds'],
  ['recogniser/model', 'model'],
])('%s is copied to assets/%s', (sourceDirectory, assetDirectory) => {
  expect(buildScript).toContain(`from("$projectRoot/${sourceDirectory}") { into "${assetDirectory}" }`);
});

test('the app and its libraries request only network access and vibration', () => {
  const permissions = [...manifest['uses-permission'], ...listLibraryPermissions()];
  const declaredNames = permissions.map(({ name }) => name);
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
  expect(new Set(difference(declaredNames, removedNames))).toEqual(new Set([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.VIBRATE',
  ]));
});

test('backup is disabled', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('app files are excluded from device transfer', () => {
  const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  expect(rules['device-transfer'].exclude).toContainEqual({ domain: 'file', path: '.' });
});

test('the file provider exposes only the export directory', () => {
  const { paths } = readXml('android/app/src/main/res/xml/shared_paths.xml');
  expect(paths).toEqual({ 'files-path': { name: 'exports', path: `${EXPORT_DIRECTORY}/` } });
});

test('a release is signed with the release key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
});
