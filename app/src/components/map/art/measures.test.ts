import {shortenName} from './measures';

test.each([
  ['Jose M.', /^Jose M\.$/],
  ['Christopher M.', /^Chris.*… M\.$/],
  ['Christopher 12', /^Chris.*… 12$/],
  ['Christopher Medina', /^C\. Medina$/],
])('%s keeps what tells them from a namesake', (name, label) => {
  expect(shortenName(name)).toMatch(label);
});
