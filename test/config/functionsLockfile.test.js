import { readFileSync } from 'node:fs';

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

// npm ignores the lockfile of a workspace, so only a deployment would notice that it is stale.
test('the lockfile of the functions lists the dependencies of their package.json', () => {
  const { dependencies, devDependencies } = readJson('functions/package.json');

  const lockedPackage = readJson('functions/package-lock.json').packages[''];

  expect(lockedPackage.dependencies).toEqual(dependencies);
  expect(lockedPackage.devDependencies).toEqual(devDependencies);
});
