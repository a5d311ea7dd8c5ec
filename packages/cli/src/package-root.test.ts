import fs from 'node:fs';

import { inPackage } from './package-root';

afterEach(() => jest.restoreAllMocks());

test('finds a file of the package', () => {
  expect(fs.existsSync(inPackage('assets', 'rail', 'europe.bin'))).toBe(true);
});

test('fails if no parent folder has the assets', () => {
  jest.spyOn(fs, 'existsSync').mockReturnValue(false);
  expect(() => inPackage('assets')).toThrow(/No folder above .* has assets/);
});
