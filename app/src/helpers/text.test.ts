import {initialsOf} from './text';

test.each([
  ['dana de la cruz', 'DC'],
  ['Dana Cruz (Acme Ltd)', 'DC'],
  ['Élodie', 'É'],
  ['(Dana)', 'D'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
