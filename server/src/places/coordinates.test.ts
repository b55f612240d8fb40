import {expect, test} from 'vitest';

import {parseCoordinates} from './coordinates';

test.each([
  '43.615, -116.2025',
  '43.615,-116.2025',
  ' 43.615\t-116.2025 ',
  '(43.615, −116.2025)',
  '43,615; -116,2025',
  '43,615, -116,2025',
  '43.615°, -116.2025°',
  '43.615° N, 116.2025° W',
  '43,615° N, 116,2025° W',
  '43.615n 116.2025w',
  'N43.615 W116.2025',
  '116.2025 W, 43.615 N',
  `43°36'54.0"N 116°12'09.0"W`,
  '43° 36′ 54″ N, 116° 12′ 9″ W',
  `43°36'54", -116°12'9"`,
  '43 36 54 N 116 12 9 W',
  'N 43° 36.9 W 116° 12.15',
  'Lat: 43.615, Long: -116.2025',
  'latitude 43.615 longitude -116.2025',
])('%s is in Boise', typed => {
  expect(parseCoordinates(typed)).toEqual({
    lat: expect.closeTo(43.615, 6),
    lng: expect.closeTo(-116.2025, 6),
  });
});

test('south and east keep their signs, under one degree too', () => {
  expect(parseCoordinates(`0°30'S 36°15'E`)).toEqual({lat: -0.5, lng: 36.25});
  expect(parseCoordinates('-0.5 36.25')).toEqual({lat: -0.5, lng: 36.25});
});

test.each([
  '12 34',
  '43.615',
  '83702',
  '100 N 200 W',
  '50 N 100 W',
  '637 britannia dr.',
  '95.1, 10.2',
  '43.6 N 44.1 S',
  `43°75'N 116°12'W`,
])('%s is no point', typed => {
  expect(parseCoordinates(typed)).toBeNull();
});
