import {expect, test} from 'vitest';

import {shortNames} from './names';
import {aMember} from './testing';

const shorten = (...names: string[]) => {
  const people = names.map((displayName, slot) => aMember(slot, {displayName}));
  const short = shortNames(people.toReversed());
  return people.map(({userId}) => short.get(userId));
};

test.each([
  [
    ['Ana Silva', 'Jose Medina'],
    ['Ana', 'Jose'],
  ],
  [
    ['Jose Medina', 'José Luis Ruiz', 'Ana Silva'],
    ['Jose M.', 'José R.', 'Ana'],
  ],
  [
    ['Jose Medina', 'Jose Mora', 'Jose Ruiz', 'Jose'],
    ['Jose Medina', 'Jose Mora', 'Jose R.', 'Jose'],
  ],
  [
    ['Jose Mora', 'jose mora', 'Jose Ruiz', 'Jose Ruiz'],
    ['Jose 1', 'jose 2', 'Jose 3', 'Jose 4'],
  ],
])('%j are told apart as %j', (names, expected) => {
  expect(shorten(...names)).toEqual(expected);
});
