// Regenerates src/assets/licences.json from licences/ and from the app's direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'es-toolkit';

const ROOT_DIRECTORY = join(import.meta.dirname, '..');
const UNBUNDLED_PACKAGES = [
  '@fastify/swagger',
  'fast-png',
  'fastify',
  'fastify-type-provider-zod',
  'ipaddr.js',
  'node-pg-migrate',
  'openai',
  'partial-json',
  'patch-package',
  'pg',
];
// These MIT packages are published without a licence file.
const COPYRIGHT_HOLDER_BY_PACKAGE = {
  'onnxruntime-react-native': 'Microsoft Corporation',
  'react-native-mmkv': 'Marc Rousavy',
};

const readText = (...pathSegments) => readFileSync(join(ROOT_DIRECTORY, ...pathSegments), 'utf8');

const listFileNames = (...pathSegments) => readdirSync(join(ROOT_DIRECTORY, ...pathSegments));

/** Joins hard-wrapped lines, so that the text wraps to the width of the screen. */
const unwrapParagraphs = (text) =>
  text
    .replace(/-{5,}/g, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const readPackageLicence = (name) => {
  const fileName = listFileNames('node_modules', name).find((candidate) => /^licen[cs]e/i.test(candidate));
  if (fileName) {
    return readText('node_modules', name, fileName);
  }
  if (!COPYRIGHT_HOLDER_BY_PACKAGE[name]) {
    throw new Error(`Package "${name}" has no licence file and no entry in COPYRIGHT_HOLDER_BY_PACKAGE.`);
  }
  const mitLicence = readText('node_modules', 'react', 'LICENSE');
  return mitLicence.replace(/^Copyright .*/m, `Copyright (c) ${COPYRIGHT_HOLDER_BY_PACKAGE[name]}`);
};

const packageNames = difference(Object.keys(JSON.parse(readText('package.json')).dependencies), UNBUNDLED_PACKAGES);
const libraries = packageNames.map((name) => ({
  name,
  licence: JSON.parse(readText('node_modules', name, 'package.json')).license,
  text: unwrapParagraphs(readPackageLicence(name)),
}));
const textByFileName = Object.fromEntries(
  listFileNames('licences').map((fileName) => [fileName, unwrapParagraphs(readText('licences', fileName))]),
);

writeFileSync(join(ROOT_DIRECTORY, 'src/assets/licences.json'), `${JSON.stringify({ textByFileName, libraries }, null, 2)}\n`);
