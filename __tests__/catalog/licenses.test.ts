import { dependencies } from '../../package.json';
import { compileLicenses } from '../../scripts/content/compile/compileLicenses';

const packedLicenses = compileLicenses();
const names = packedLicenses.licenses.map(({ name }) => name);

test('lists every direct production dependency', () => {
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test.each(['redux', '@babel/runtime', 'Nunito font'])(
  'lists %s, which ships in the app',
  name => {
    expect(names).toContain(name);
  },
);

test.each(['jest', 'metro', '@babel/core'])('omits the build tool %s', name => {
  expect(names).not.toContain(name);
});

test('lists each name once', () => {
  expect(new Set(names).size).toBe(names.length);
});

test('stays under 150 KB', () => {
  expect(JSON.stringify(packedLicenses).length).toBeLessThan(150_000);
});
