import {expect, test} from 'vitest';

import {readMapLink} from './mapLinks';

const BOISE = {lat: expect.closeTo(43.615, 6), lng: expect.closeTo(-116.2025, 6)};
const GOOGLE = 'https://www.google.com/maps';

test.each([
  'geo:43.615,-116.2025?z=17',
  'geo:43.615,-116.2025,820.5;u=35',
  'geo:0,0?q=43.615,-116.2025(Gate+2)',
  `${GOOGLE}/place/Yard/@43.7,-116.3,17z/data=!3d43.615!4d-116.2025`,
  `${GOOGLE}/place/${'Yard+'.repeat(80)}/@43.7,-116.3,17z/data=!8m2!3d43.615!4d-116.2025?entry=ttu`,
  `${GOOGLE}/place/Pin/@43.7,-116.3,18z/data=!8m2!3d43.63!4d-116.22!7e2!8m2!3d43.615!4d-116.2025`,
  `${GOOGLE}/place/43%C2%B036'54.0%22N+116%C2%B012'09.0%22W/@43.7,-116.3,17z`,
  `${GOOGLE}/place/100%+Steel/data=%213d43.615%214d-116.2025`,
  `${GOOGLE}/search/43.615,+-116.2025?entry=tts`,
  `${GOOGLE}/search/?api=1&query=43.615%2C-116.2025`,
  `${GOOGLE}/dir/43.58,-116.56/43.615,-116.2025/@43.6,-116.38,11z/data=!4m2!4m1!3e0`,
  `${GOOGLE}/dir/Nampa/43.615,-116.2025/data=!2m2!1d-116.56!2d43.58!1m0`,
  `${GOOGLE}/dir/Nampa/Yard/@43.6,-116.38,11z/data=!2m2!1d-116.56!2d43.58!2m2!1d-116.2025!2d43.615`,
  `${GOOGLE}/dir/?api=1&origin=43.58,-116.56&destination=43.615,-116.2025`,
  'https://maps.google.com/?ll=43.7,-116.3&q=43.615, -116.2025',
  'maps.google.com/maps?q=loc:43.615,-116.2025',
  'https://maps.apple.com/?ll=43.615%2C-116.2025&q=Pin',
  'https://maps.apple.com/?saddr=43.58,-116.56&daddr=43.615,-116.2025',
  'https://maps.apple.com/place?address=1+Main+St&coordinate=43.615,-116.2025&name=Yard',
  'https://waze.com/ul?ll=43.615,-116.2025&navigate=yes',
  'https://www.waze.com/live-map/directions?to=ll.43.615%2C-116.2025',
  'https://www.bing.com/maps?cp=43.7~-116.3&sp=point.43.615_-116.2025_Yard',
  'https://www.openstreetmap.org/?mlat=43.615&mlon=-116.2025#map=12/43.7/-116.3',
  'https://www.openstreetmap.org/directions?route=43.58%2C-116.56%3B43.615%2C-116.2025',
  'The gate is here: https://maps.google.com/?q=43.615,-116.2025. See you at 7',
])('the pin of %s is in Boise', typed => {
  expect(readMapLink(typed)?.pin).toEqual(BOISE);
});

test.each([
  `${GOOGLE}/@43.615,-116.2025,17.25z`,
  `${GOOGLE}/search/gravel/@43.615,-116.2025,12z`,
  'https://www.bing.com/maps?cp=43.615~-116.2025&lvl=16',
  'https://www.openstreetmap.org/#map=17/43.615/-116.2025',
])('%s has no pin, and only shows Boise', typed => {
  expect(readMapLink(typed)).toMatchObject({pin: undefined, view: BOISE});
});

test("a route to a named place gives its name, and neither the route's start nor its middle", () => {
  expect(readMapLink(`${GOOGLE}/dir/43.58,-116.56/640+Quarry+Dr/@43.6,-116.38,11z`)).toEqual({
    words: '640 Quarry Dr',
  });
});
