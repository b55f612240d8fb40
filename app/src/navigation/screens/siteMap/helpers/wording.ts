import {type Person, hindranceOf} from '@jobsite/core/map';
import {HINDRANCES} from 'src/components/map';

export function describePerson(person: Person): string {
  const hindrance = hindranceOf(person);
  const job = person.role === 'foreman' ? 'Foreman' : (person.trade ?? 'Worker');
  return hindrance ? `${job} · ${HINDRANCES[hindrance]}` : job;
}
