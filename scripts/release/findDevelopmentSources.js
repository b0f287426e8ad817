import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'node_modules/@gutenye'];

/** Returns the absolute `sourcePaths` that a release bundle must not contain. */
export const findDevelopmentSources = (sourcePaths, projectDirectory) => {
  const pathPrefixes = DEVELOPMENT_DIRECTORIES.map((directory) => path.join(projectDirectory, directory, path.sep));
  return sourcePaths.filter((sourcePath) => pathPrefixes.some((prefix) => sourcePath.startsWith(prefix)));
};
