import { dependencies } from '@/package.json';
import { TYPEFACES } from '@/schemas/settings';
import licenses from './licenses.json';

it.each(TYPEFACES)('ships the whole Open Font License of %s, with its copyright', (typeface) => {
  const { paragraphIndexes } = licenses.typefaces[typeface];

  const text = paragraphIndexes.map((index) => licenses.paragraphs[index]).join(' ');

  expect(text).toMatch(/^Copyright.*SIL OPEN FONT LICENSE.*OTHER DEALINGS IN THE FONT SOFTWARE\.$/);
});

it('credits every dependency; dev/scripts/generateLicenses.ts adds a new one', () => {
  const creditedNames = licenses.libraries.map((library) => library.name);

  expect(Object.keys(dependencies).filter((name) => !creditedNames.includes(name))).toEqual([]);
});
