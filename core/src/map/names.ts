import type {Member} from '../protocol';
import {firstName} from './roster';

type Named = Pick<Member, 'userId' | 'displayName'>;

function withInitial(name: string): string {
  const [first, ...rest] = name.split(/\s+/);
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : name;
}

/** Ever longer ways to write a name. */
const FORMS = [firstName, withInitial, (name: string): string => name];

/** "José" and "jose" look alike on a pin, and sound alike on the radio. */
const likenessOf = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .toLowerCase();

/**
 * Each person's shortest name that nobody else here shares, by user id: "Jose", else "Jose M.",
 * else "Jose Medina", else "Jose 1" and "Jose 2".
 */
export function shortNames(people: Iterable<Named>): Map<string, string> {
  const names = new Map<string, string>();
  let unnamed = [...people];
  for (const form of FORMS) {
    const alike = groupBy(unnamed, each => likenessOf(form(each.displayName)));
    unnamed = alike.filter(group => group.length > 1).flat();
    for (const [only, other] of alike) {
      if (!other) names.set(only!.userId, form(only!.displayName));
    }
  }
  for (const group of groupBy(unnamed, each => likenessOf(firstName(each.displayName)))) {
    // By id, so that every phone gives the same person the same number.
    group.sort((a, b) => (a.userId < b.userId ? -1 : 1));
    group.forEach(({userId, displayName}, index) =>
      names.set(userId, `${firstName(displayName)} ${index + 1}`),
    );
  }
  return names;
}

function groupBy(people: Named[], keyOf: (person: Named) => string): Named[][] {
  const groups = new Map<string, Named[]>();
  for (const person of people) {
    const key = keyOf(person);
    const group = groups.get(key);
    if (group) group.push(person);
    else groups.set(key, [person]);
  }
  return [...groups.values()];
}
