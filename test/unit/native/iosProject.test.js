import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { decode as decodePng } from 'fast-png';
import plist from 'plist';
import { expect, test } from 'vitest';

const { objects } = parseXcodeProject(readFileSync('ios/Inkwake.xcodeproj/project.pbxproj', 'utf8'));
const infoPlist = plist.parse(readFileSync('ios/Inkwake/Info.plist', 'utf8'));
const appTarget = Object.values(objects).find(({ isa }) => isa === 'PBXNativeTarget');
const buildPhases = appTarget.buildPhases.map((id) => objects[id]);

const listPhasePaths = (phaseType) => {
  const { files } = buildPhases.find(({ isa }) => isa === phaseType);
  return files.map((buildFileId) => path.posix.join('ios', objects[objects[buildFileId].fileRef].path));
};

test.each([
  'src/assets/fonts',
  'src/assets/sounds',
  'recogniser/model',
  'ios/Inkwake/PrivacyInfo.xcprivacy',
])('%s is copied into the app bundle', (resourcePath) => {
  expect(listPhasePaths('PBXResourcesBuildPhase')).toContain(resourcePath);
});

test('every resource exists', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase').filter((resourcePath) => !existsSync(resourcePath))).toEqual([]);
});

test('every source file is compiled', () => {
  const expectedPaths = readdirSync('ios/Inkwake')
    .filter((fileName) => /\.(swift|m)$/.test(fileName))
    .map((fileName) => `ios/Inkwake/${fileName}`);
  expect(new Set(listPhasePaths('PBXSourcesBuildPhase'))).toEqual(new Set(expectedPaths));
});

test('every font is registered', () => {
  const textFontPaths = readdirSync('src/assets/fonts').map((fileName) => `fonts/${fileName}`);
  const iconFontPaths = readdirSync('node_modules/@react-native-vector-icons/material-design-icons/fonts');
  expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set([...textFontPaths, ...iconFontPaths]));
});

test('App Transport Security has no exception', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
});

test.each(['UIFileSharingEnabled', 'UISupportsDocumentBrowser'])('%s does not expose the Documents directory', (key) => {
  expect(infoPlist).not.toHaveProperty(key);
});

test('iPad supports the four orientations that split screen requires', () => {
  expect(new Set(infoPlist['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
});

test('the app icon is 1024 pixels square with no alpha channel', () => {
  const { width, height, channels } = decodePng(readFileSync('ios/Inkwake/Images.xcassets/AppIcon.appiconset/AppIcon.png'));
  expect({ width, height, channels }).toEqual({ width: 1024, height: 1024, channels: 3 });
});

test('a build phase checks the release inputs', () => {
  expect(buildPhases.some(({ shellScript }) => shellScript?.includes('scripts/checkReleaseInputs.js'))).toBe(true);
});
