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
