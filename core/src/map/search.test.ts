import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {MOST_RANGES, RANGE_SIZE, nameRanges, searchPeople, sortByName} from './search';

const named = (...names: string[]) => names.map(displayName => ({displayName, trade: null}));
const namesOf = (people: {displayName: string}[]) => people.map(({displayName}) => displayName);

describe('search', () => {
  const typed = {
    lukasz: 'Łukasz Wójcik',
    soren: 'Søren Ágústsson',
    duc: 'Nguyễn Đức',
    yilmaz: 'Ayşe Yılmaz',
    IPEK: 'İpek Kaya',
    weiss: 'Jörg Weiß',
    thor: 'Þór Jónsson',
    obrien: 'Sean O’Brien',
    kealoha: 'Keʻaloha Kim',
    'jean-luc': 'Jean Luc Roy',
    'medina, jose': 'José Medina',
    γιωργος: 'Γιώργος',
    李: '李伟',
    Zoë: 'Zoe Park',
  };

  test.each(Object.entries(typed))('"%s" finds %s', (query, name) => {
    expect(namesOf(searchPeople(named(...Object.values(typed)), query))).toEqual([name]);
  });

  test('puts names that start with the word before those that only hold it', () => {
    const crew = [{displayName: 'Ana', trade: 'Electrical'}, ...named('Eric', 'Ricardo')];
    expect(namesOf(searchPeople(crew, 'ric'))).toEqual(['Ricardo', 'Ana', 'Eric']);
  });
});

describe('the name index', () => {
  test('files names under their plain letters', () => {
    const sorted = sortByName(named('Zoe', 'Łukasz', 'mia', 'Đức', 'Eli'));
    expect(namesOf(sorted)).toEqual(['Đức', 'Eli', 'Łukasz', 'mia', 'Zoe']);
  });

  test('breaks between letters where it can, and spells out more where it cannot', () => {
    const many = (name: string, count: number) => Array<string>(count).fill(name);
    const crew = named(
      ...many('Ana', 9),
      ...many('Ben', 8),
      ...many('José Diaz', 18),
      ...many('Jose Medina', 12),
      'Łukasz',
    );
    expect(nameRanges(crew).map(({from, to, people}) => [from, to, people.length])).toEqual([
      ['Ana', 'Ben', 17],
      ['Jose', 'Jose D', 18],
      ['Jose M', 'Lukasz', 13],
    ]);
    expect(nameRanges(crew.slice(0, -1)).at(-1)).toMatchObject({from: 'Jose M', to: 'Jose M'});
  });

  test('fits one screen, and so does each of its ranges up to 300 people', () => {
    const name = fc.oneof(fc.constantFrom('Jose', 'José Diaz', 'Łukasz', ''), fc.string());
    fc.assert(
      fc.property(fc.array(name, {maxLength: 500, size: 'max'}), names => {
        const crew = sortByName(named(...names));
        const ranges = nameRanges(crew);
        expect(ranges.flatMap(({people}) => people)).toEqual(crew);
        expect(ranges.length).toBeLessThanOrEqual(MOST_RANGES);
        if (crew.length > 300) return;
        for (const {people} of ranges) expect(people.length).toBeLessThanOrEqual(RANGE_SIZE);
      }),
      {seed: 16, numRuns: 30},
    );
  });
});
