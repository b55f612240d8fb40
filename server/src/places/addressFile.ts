import {CsvError, type Info, type Options, parse} from 'csv-parse';
import {parse as parseText} from 'csv-parse/sync';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import type {Point} from '@jobsite/core/rules';

import {OperatorError} from '../operatorError';

export interface Address extends Point {
  number: string;
  street: string;
  town: string;
  region: string;
  postcode: string;
}

export type AddressRow = {line: number; fraction: number} & (
  {address: Address} | {problem: string}
);

const HEADINGS = {
  lng: ['lon', 'lng', 'long', 'longitude'],
  lat: ['lat', 'latitude'],
  number: ['number'],
  street: ['street'],
  town: ['city'],
  region: ['region', 'state'],
  postcode: ['postcode', 'zip'],
};
type Field = keyof typeof HEADINGS;
type Columns = Record<Field, number>;

const REQUIRED: Field[] = ['lng', 'lat', 'number', 'street'];
const HEAD_BYTES = 16 * 1024;
const LONGEST_CELL = 120;
const LINE_END = /\r\n?|\n/;
/** Spreadsheets drop the zeros that start these states' postcodes. */
const ZERO_LED_STATES = /^(CT|MA|ME|NH|NJ|NY|PR|RI|VI|VT)$/i;

const CSV: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: 64 * 1024,
};

const clean = (cell: string): string => cell.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ').trim();

function columnsOf(cells: string[]): Columns | null {
  const names = cells.map(cell => clean(cell).toLowerCase());
  const columns = Object.fromEntries(
    Object.entries(HEADINGS).map(([field, headings]) => [
      field,
      names.findIndex(name => headings.includes(name)),
    ]),
  ) as Columns;
  return REQUIRED.every(field => columns[field] >= 0) ? columns : null;
}

/** The delimiter is whichever one makes a header row appear. */
async function findDelimiter(path: string): Promise<string> {
  const head = await buffer(createReadStream(path, {end: HEAD_BYTES - 1})).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${path}: ${error.message}`);
  });
  const delimiter = [',', ';', '\t', '|'].find(delimiter =>
    parseText(head, {...CSV, delimiter, skip_records_with_error: true}).some(columnsOf),
  );
  if (delimiter) return delimiter;
  throw new OperatorError(
    `${path} has no header row with LON, LAT, NUMBER and STREET. ` +
      'Give an OpenAddresses CSV file, unzipped and saved as "CSV UTF-8".',
  );
}

function degrees(text: string, limit: number): number {
  const plain = text.normalize('NFKC').replace(',', '.').replace('−', '-');
  const value = /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
  return Math.abs(value) <= limit ? value : NaN;
}

/** Undoes a spreadsheet's number format: "1,745" and "1745.0" are both house 1745. */
const unformatted = (text: string): string =>
  /^\d{1,3}[ ,.']\d{3}$/.test(text) ? text.replace(/\D/, '') : text.replace(/^(\d+)[.,]00?$/, '$1');

function readRow(cells: string[], columns: Columns): {address: Address} | {problem: string} {
  const cell = (field: Field): string => clean(cells[columns[field]] ?? '');
  const [lat, lng] = [degrees(cell('lat'), 90), degrees(cell('lng'), 180)];
  const text = {
    number: unformatted(cell('number')),
    street: cell('street'),
    town: cell('town'),
    region: cell('region'),
    postcode: unformatted(cell('postcode')),
  };
  const values = Object.values(text);

  if (values.some(value => value.length > LONGEST_CELL)) {
    return {problem: `a cell is over ${LONGEST_CELL} characters; look for a stray quote`};
  }
  if (values.some(value => value.includes('\ufffd'))) {
    return {problem: 'the text is not UTF-8; save the file as "CSV UTF-8"'};
  }
  if (Number.isNaN(lng)) return {problem: `LON "${cell('lng').slice(0, 30)}" is not a longitude`};
  if (Number.isNaN(lat)) return {problem: `LAT "${cell('lat').slice(0, 30)}" is not a latitude`};
  if (lat === 0 && lng === 0) return {problem: 'LON and LAT are both 0'};
  if (!/[\p{L}\p{N}]/u.test(text.street)) return {problem: 'STREET is empty'};

  if (ZERO_LED_STATES.test(text.region) && /^\d{3,4}$/.test(text.postcode)) {
    text.postcode = text.postcode.padStart(5, '0');
  }
  return {address: {...text, lat, lng}};
}

/**
 * Two stray quotes make one cell of all the rows between them. If several lines of this record
 * have a point, that is what happened, and each line is a row. Otherwise the record is one row.
 */
function rowsOf(record: string[], columns: Columns, delimiter: string): string[][] {
  if (!record.some(cell => LINE_END.test(cell))) return [record];
  const lines = record
    .join(delimiter)
    .replaceAll('"', '')
    .split(LINE_END)
    .map(line => line.split(delimiter));
  const hasPoint = (cells: string[]): boolean =>
    [columns.lat, columns.lng].every(at => !Number.isNaN(degrees(clean(cells[at] ?? ''), 180)));
  return lines.filter(hasPoint).length > 1 ? lines : [record];
}

/** Streams an OpenAddresses CSV file. Title rows, blank rows and repeated headers are passed over. */
export async function* readAddressFile(path: string): AsyncGenerator<AddressRow> {
  const delimiter = await findDelimiter(path);
  const parser = parse({...CSV, delimiter, info: true});
  const {size} = await stat(path);
  // A read error reaches the loop below through the parser.
  pipeline(createReadStream(path), parser, () => {});
  let columns: Columns | null = null;
  let width = 0;

  try {
    for await (const {record, info} of parser as AsyncIterable<{record: string[]; info: Info}>) {
      const header = record.some(cell => /^\s*street\s*$/i.test(cell)) && columnsOf(record);
      if (header) [columns, width] = [header, record.length];
      if (header || !columns) continue;
      const rows = rowsOf(record, columns, delimiter);
      for (const [at, cells] of rows.entries()) {
        if (!cells.some(clean)) continue;
        yield {
          line: info.lines - (rows.length - 1 - at),
          fraction: info.bytes / size,
          ...(cells.slice(width).some(clean)
            ? {problem: `it has ${cells.length} cells, and the header has ${width}`}
            : readRow(cells, columns)),
        };
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`${path} has a quote that is never closed. ${error.message}`);
  }
}
