import {contactInput, groupInput, moveInput, profileInput, siteInput} from '@jobsite/core/protocol';
import {tradeKey} from '@jobsite/core/rules';
import {describeRefusal} from 'src/apis/refusals';
import {commonTrades, tradeColour, tradeName} from 'src/constants';

import {activateLanguage} from '.';
import {translateSchemaMessage} from './schemaMessages';

const SITE = {type: 'main', name: 'Mill Road', lat: 1, lng: 1, radiusM: 100};

beforeEach(() => activateLanguage('es', 'US'));

test.each([
  ['Escribe un teléfono o correo', contactInput, {contact: ' '}],
  ['Escribe tu nombre', profileInput, {displayName: '\u200b\u3164\u2800'}],
  ['Usa 40 caracteres como máximo', profileInput, {displayName: 'a'.repeat(41)}],
  ['Usa una sola línea de texto simple', profileInput, {displayName: 'a\nb'}],
  ['Ponle nombre a la obra', siteInput, {...SITE, name: ''}],
  ['Una obra principal admite de 50 a 2000 m', siteInput, {...SITE, radiusM: 5}],
  ['Un puesto externo admite de 10 a 200 m', siteInput, {...SITE, type: 'off', radiusM: 5}],
  ['Elige su obra principal', siteInput, {...SITE, type: 'off'}],
  ['Ponle nombre al grupo', groupInput, {name: ''}],
  ['Elige un color', groupInput, {name: 'Roof', colour: ''}],
  ['Escribe un número entero', moveInput.shape.amount, 1.5],
  ['Mueve 1 ficha o más', moveInput.shape.amount, 0],
])('a form says %j', (words, schema, input) => {
  expect(translateSchemaMessage(schema.safeParse(input).error!.issues[0]!.message)).toBe(words);
});

test.each([
  [{code: 'code_expired', message: 'Expired'}, 'Ese código ya venció. Pide otro.'],
  [{code: 'invalid', message: 'displayName: Enter your name'}, 'Escribe tu nombre'],
  [{code: 'invalid', message: 'pings.0.lat: Too big'}, 'Revisa dónde está el pin.'],
  [
    {code: 'rate_limited', message: 'Wait', retryAfterSeconds: 200},
    'Demasiados intentos. Intenta de nuevo en 4 minutos.',
  ],
  [{code: 'from_a_newer_server', message: 'Its own words'}, 'Its own words'],
])('the refusal %j reads %j', (refusal, words) => {
  expect(describeRefusal(refusal)).toBe(words);
});

test('each offered trade is the same trade, with the same colour, in both languages', () => {
  const spanish = commonTrades();
  activateLanguage('en');
  const english = commonTrades();
  expect(spanish).toContain('Plomería');
  expect(spanish.map(tradeKey)).toEqual(english.map(tradeKey));
  expect(spanish.map(tradeColour)).toEqual(english.map(tradeColour));
  expect(new Set(english.map(tradeColour)).size).toBe(english.length);
  expect(spanish.map(tradeName)).toEqual(english);
});

test("a trade keeps its owner's word, unless the reader speaks the other language", () => {
  expect(['Plomero', 'PLUMBER', 'Crane operator', null].map(tradeName)).toEqual([
    'Plomero',
    'Plomería',
    'Crane operator',
    '',
  ]);
  expect(tradeKey('General contractor')).not.toBe(tradeKey('General'));
});
