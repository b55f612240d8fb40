import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, test} from 'vitest';

import {testServer} from '../testing/testServer';
import {importAddresses} from './importAddresses';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const ROWS = [
  '-122.25,38.1,640,Quarry Drive,,Vallejo,,CA,94591,,',
  '-72.58,42.1,12,North Main Street,,Springfield,,MA,01103,,',
  '-86.85,36.13,70,Crescent Road,,Nashville,,TN,37205,,',
  '8.54,47.37,9a,Mühlegasse,,Zürich,,ZH,8001,,',
];
const CLEAN = [HEADER, ...ROWS].join('\n');
const LABELS = [
  '640 Quarry Drive, Vallejo, CA 94591',
  '12 North Main Street, Springfield, MA 01103',
  '70 Crescent Road, Nashville, TN 37205',
  '9a Mühlegasse, Zürich, ZH 8001',
];

async function openIndex() {
  const {jobsite, services} = await testServer();
  const {api} = await jobsite.person();
  const search = async (q, near = {}) => (await api('searchPlaces', {query: {q, ...near}})).items;
  const skips: string[] = [];
  return {
    search,
    skips,
    first: async (q, near = {}) => (await search(q, near))[0]?.label,
    load(contents: string | Buffer) {
      const file = join(services.settings.dataDir, 'addresses.csv');
      writeFileSync(file, contents);
      return importAddresses(services.storage.writer, file, {
        onProgress() {},
        onSkip: (line, problem) => skips.push(`${line}: ${problem}`),
      });
    },
  };
}

describe('the bundled index', () => {
  test('finds towns and postcodes as people type them', async () => {
    const {first, search} = await openIndex();
    expect((await search('boise'))[0]).toEqual({
      label: 'Boise, ID',
      lat: expect.closeTo(43.6, 1),
      lng: expect.closeTo(-116.2, 1),
      rough: true,
    });
    const answers = {
      'Portland, Maine': 'Portland, ME',
      'springfield il': 'Springfield, IL',
      'saint louis': 'St. Louis, MO',
      'new york': 'New York City, NY',
      'san fr': 'San Francisco, CA',
      'sao paulo': 'São Paulo, Brazil',
      '83702-1234': 'Boise, ID 83702',
      '12345 Nowhere Rd, Boise, Idaho': 'Boise, ID',
      '43.615° N, 116.2025° W': '43.61500, -116.20250',
      '%_': undefined,
      "zzq' or '1'='1": undefined,
    };
    for (const [q, label] of Object.entries(answers)) expect(await first(q), q).toBe(label);
  });

  test('a full address finds at least its town', async () => {
    const {first} = await openIndex();
    const answers = {
      '1600 Pennsylvania Ave NW, Washington, DC': 'Washington, DC',
      '1600 Pennsylvania Avenue N.W., Washington, D.C.': 'Washington, DC',
      '350 5th Ave, New York, NY 10118, United States of America': 'New York, NY 10118',
      '500 Main St, Houston, TX 77002, Estados Unidos': 'Houston, TX 77002',
      'Summit Builders, attn. Dana, 12 Kiln Rd, Boise, ID': 'Boise, ID',
      '100 Queen St W, Toronto, ON': 'Toronto, Canada',
      '100 Queen St W Toronto Ontario M5H 2N2': 'Toronto, Canada',
      '300 Dufferin Ave, London, ON N6B 1Z2': 'London, Canada',
      '10 Downing St, London SW1A 2AA': 'London, United Kingdom',
      '4 Kiln Lane, Maidstone, Kent ME14 1XX': 'Maidstone, United Kingdom',
      '483 George St, Sydney NSW 2000': 'Sydney, Australia',
      'Kranweg 5, 10117 Berlin, Germany': 'Berlin, Germany',
      'Kranweg 5, Berlin 10117': 'Berlin, Germany',
      '5 Rue de la Grue, 75001 Paris': 'Paris, France',
      'Av. Hidalgo 400, Centro, 44100 Guadalajara, Jal., México': 'Guadalajara, Mexico',
      'Zaragoza 1000, 64000 Monterrey, N.L.': 'Monterrey, Mexico',
      'Av. Reforma 222, Juárez, 06600 Ciudad de México, CDMX': 'Mexico City, Mexico',
      'Acme, Lot 7, 200 Edson Road, Windham, VT 05359': 'West Townshend, VT 05359',
      '325 Joseph Circle, Southport, FL, USA': undefined,
      '325 Joseph Circle, Southport, FL': undefined,
      'Kranweg 5, 10117 Nirgendwo': undefined,
    };
    for (const [q, label] of Object.entries(answers)) expect.soft(await first(q), q).toBe(label);
  });

  test('a plus code gives its point, and a short one needs its town or a point nearby', async () => {
    const {first} = await openIndex();
    const berlin = {lat: 52.5, lng: 13.4};
    expect(await first('85M5JQ8X+22', berlin)).toBe('43.61506, -116.20244');
    expect(await first('jq8x+22 Boise, Idaho', berlin)).toBe('43.61506, -116.20244');
    expect(await first('JQ8X+22R', {lat: 43.5, lng: -116.3})).toBe('43.61511, -116.20248');
    expect(await first('https://plus.codes/85M5JQ8X+22')).toBe('43.61506, -116.20244');
    expect(await first('JQ8X+22')).toBeUndefined();
    expect(await first('JQ8X+22 Zzyzzq', berlin)).toBeUndefined();
  });

  test('a link with no pin is never passed off as one', async () => {
    const {search} = await openIndex();
    expect(await search('https://www.google.com/maps/@43.615,-116.2025,9z')).toMatchObject([
      {lat: 43.615, lng: -116.2025, rough: true},
    ]);
    expect(await search('https://maps.app.goo.gl/Boise12')).toEqual([]);
    expect(await search('12 Kiln Rd, Boise, ID https://maps.app.goo.gl/x')).toMatchObject([
      {label: 'Boise, ID', rough: true},
    ]);
  });

  test('prefers what is near, unless told where', async () => {
    const {first} = await openIndex();
    const oregon = {lat: 44.5, lng: -123};
    expect(await first('springfield')).toBe('Springfield, MO');
    expect(await first('springfield', oregon)).toBe('Springfield, OR');
    expect(await first('springfield ma', oregon)).toBe('Springfield, MA');
  });
});

describe('imported addresses', () => {
  test('a file longer than one sorted run adds each address once', async () => {
    const {load, first} = await openIndex();
    const rows = Array.from({length: 50_300}, (_, at) => `-98,38,${(at % 50_100) + 1},Quarry Road`);
    expect(await load([HEADER, ...rows].join('\n'))).toEqual({
      added: 50_100,
      known: 200,
      skipped: 0,
    });
    expect(await first('50100 quarry rd')).toBe('50100 Quarry Road');
  });

  test('are found however they are shortened or ordered', async () => {
    const {load, first} = await openIndex();
    await load(CLEAN);
    const answers = {
      '640 quarry dr vallejo': LABELS[0],
      '640 Quarry Dr. Apt 4, Vallejo, California 94591-0001': LABELS[0],
      '640 qua': LABELS[0],
      '12 main st': LABELS[1],
      '12 n main springfield': LABELS[1],
      '70 crescent rd': LABELS[2],
      'muhlegasse 9a zurich': LABELS[3],
      '700 quarry dr vallejo': 'Quarry Drive, Vallejo, CA 94591',
      '640 quarry dr boise': 'Boise, ID',
    };
    for (const [q, label] of Object.entries(answers)) expect(await first(q), q).toBe(label);
  });

  test('are found whichever way the file and the user spell the street', async () => {
    const {load, search} = await openIndex();
    const streets = [
      ['N 27th St', 'N 27 St'],
      ['Mc Graw Ave', 'McGraw Avenue'],
      ['Granite BL', 'Granite Boulevard'],
      ['Steinbruchstraße', 'Steinbruchstr.', 'Steinbruch Strasse', 'Steinbruch-Str.'],
    ];
    const houses = streets.flatMap(spellings => spellings.map(street => ({street, spellings})));
    const rows = houses.map(({street}, at) => `-116.2,43.6${at},${100 + at},${street},,Boise`);
    await load([HEADER, ...rows].join('\n'));
    for (const [at, {street, spellings}] of houses.entries()) {
      for (const q of spellings.map(typed => `${100 + at} ${typed}, Boise, Idaho, USA`)) {
        const [{label, rough}] = await search(q);
        expect.soft([label, rough], q).toEqual([`${100 + at} ${street}, Boise`, undefined]);
      }
    }
  });

  test('are found behind a lot or a firm, in a range, and on a street named for its town', async () => {
    const {load, first, search} = await openIndex();
    const rows = [
      '-116.25,43.65,12,Quarry Dr,,Boise',
      '-116.25,43.65,640,Quarry Dr,,Boise',
      '-116.25,43.65,644,Quarry Dr,,Boise',
      '-73.89,40.75,37-42,75th St,,Queens',
      '-116.58,43.6,1250,NAMPA BL,,NAMPA',
      '-116.6,43.57,2200,GRANITE BL,,NAMPA',
      '-116.54,43.52,15,GRANITE PL,,NAMPA',
    ];
    await load([HEADER, ...rows].join('\n'));
    const answers = {
      'Lot 12, 640 Quarry Dr, Boise, ID': '640 Quarry Dr, Boise',
      'Smith & Sons 640 Quarry Dr Boise': '640 Quarry Dr, Boise',
      'Phase 2, 640 Quarry Dr, Boise': '640 Quarry Dr, Boise',
      '640-644 Quarry Dr, Boise, ID': '640 Quarry Dr, Boise',
      '37-42 75 St, Queens': '37-42 75th St, Queens',
      '1250 Nampa Blvd, Nampa, ID': '1250 NAMPA BL, NAMPA',
    };
    for (const [q, label] of Object.entries(answers)) expect.soft(await first(q), q).toBe(label);
    expect((await search('2204 Granite Blvd, Nampa, ID'))[0]).toMatchObject({
      label: 'GRANITE BL, NAMPA',
      rough: true,
    });
  });

  test('two streets give their crossing, if their houses show that they meet', async () => {
    const {load, first, search} = await openIndex();
    const rows = [
      '-116.36,43.58,100,Girder Ave,,Meridian',
      '-116.36,43.62,4000,Girder Ave,,Meridian',
      '-116.39,43.6204,3000,Trowel St,,Meridian',
      '-116.3604,43.6204,10,Trowel St,,Meridian',
      '-116.3601,43.5801,1,Trowel Ct,,Meridian',
      '-116.42,43.6,5,Lime St,,Meridian',
    ];
    await load([HEADER, ...rows].join('\n'));
    for (const q of [
      'Girder Ave & Trowel St, Meridian, ID',
      'corner of trowel street and girder',
    ]) {
      expect(await search(q), q).toMatchObject([
        {lat: expect.closeTo(43.6202, 5), lng: expect.closeTo(-116.3602, 5), rough: true},
      ]);
    }
    expect(await first('Girder Ave & Lime St, Meridian')).toBe('Girder Ave, Meridian');
  });

  test('stray quotes lose no row, and a real line break in a cell makes none', async () => {
    const {load, first} = await openIndex();
    const rows = [
      '-116.42,43.49,1,Mortar Rd,"A,Kuna',
      '-116.42,43.49,2,Kiln St,,Kuna',
      '-116.68,43.66,3,Pit Rd,"B,Caldwell',
      '-116.68,43.66,4,Sand Rd,"rear,\nby the gate",Caldwell',
    ];
    expect(await load([HEADER, ...rows].join('\n'))).toEqual({added: 4, known: 0, skipped: 0});
    expect(await first('1 mortar rd')).toBe('1 Mortar Rd, Kuna');
    expect(await first('4 sand rd')).toBe('4 Sand Rd, Caldwell');
  });

  test('the right one of 600 namesakes is found by town, postcode or nearness', async () => {
    const {load, first} = await openIndex();
    const others = Array.from({length: 600}, (_, at) => `${-80 - at / 30},35,1,Elm St,,A${at}`);
    await load(
      [HEADER, ...others, '-116.2,43.62,1,Elm St', '-120.5,46.6,1,Elm St,,Yakima'].join('\n'),
    );
    expect(await first('1 elm st yakima')).toBe('1 Elm St, Yakima');
    expect(await first('1 elm st 98901')).toBe('1 Elm St, Yakima');
    expect(await first('1 elm st', {lat: 46.45, lng: -120.45})).toBe('1 Elm St, Yakima');
    expect(await first('1 elm st boise')).toBe('1 Elm St');
  });

  test('a file saved again by a spreadsheet adds nothing', async () => {
    const {load} = await openIndex();
    expect(await load(CLEAN)).toEqual({added: 4, known: 0, skipped: 0});
    const saved = [
      CLEAN,
      `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n,,,,,,\r\n`,
      `sep=;\n${CLEAN.replaceAll(',', ';').replaceAll('.', ',')}`,
      Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
      `County addresses\n\n${CLEAN.toLowerCase().replaceAll(',', ' , ')}\n${HEADER}`,
      CLEAN.replace('94591', '"94,591"').replace('37205', '37 205'),
      CLEAN.replace('01103', '1103').replace('640', '"640.0"').replaceAll('\n', '\r'),
    ];
    for (const file of saved) expect(await load(file)).toEqual({added: 0, known: 4, skipped: 0});
  });

  test('skipped rows are named, and the rest are kept', async () => {
    const {load, skips} = await openIndex();
    const rows = [',38.1,1,Elm St', '38.1,-122.25,1,Elm St', '0,0,1,Elm St', '1,1,1,', ...ROWS];
    const windows = Buffer.from([HEADER, ...rows].join('\r\n'), 'latin1');
    expect(await load(windows)).toEqual({added: 3, known: 0, skipped: 5});
    expect(skips).toEqual([
      '2: LON "" is not a longitude',
      '3: LAT "-122.25" is not a latitude',
      '4: LON and LAT are both 0',
      '5: STREET is empty',
      '9: the text is not UTF-8; save the file as "CSV UTF-8"',
    ]);
  });

  test('a file that cannot be read is refused with the cause', async () => {
    const {load} = await openIndex();
    await expect(load(ROWS.join('\n'))).rejects.toThrow('no header row with LON, LAT');
    await expect(load(`${CLEAN}\n1,1,1,"Elm St\n`)).rejects.toThrow('never closed');
  });
});
