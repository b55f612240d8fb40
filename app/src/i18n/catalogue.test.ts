import {type CompiledMessage, compileMessageOrThrow} from '@lingui/message-utils/compileMessage';

import spanish from './es.json';

function placeholdersIn(tokens: CompiledMessage): string[] {
  return tokens.flatMap(token => {
    if (typeof token === 'string') return [];
    const [name, , choices = {}] = token;
    return [name, ...Object.values(choices).filter(Array.isArray).flatMap(placeholdersIn)];
  });
}

const placeholdersOf = (message: string) =>
  [...new Set(placeholdersIn(compileMessageOrThrow(message)))].sort().join();

test('every message has its Spanish, with the same placeholders', () => {
  const faulty = Object.values(spanish).filter(
    ({message, translation}) =>
      !translation || placeholdersOf(translation) !== placeholdersOf(message),
  );
  expect(faulty).toEqual([]);
});
