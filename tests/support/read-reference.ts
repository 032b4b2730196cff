import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

const referenceDirectory =
  process.env.REFERENCE_DIRECTORY ?? path.join(__dirname, '../../../shared/reference');

function readReferenceFile(fileName) {
  return readFileSync(path.join(referenceDirectory, fileName), 'utf8');
}

export function readReferenceJson(fileName) {
  return JSON.parse(readReferenceFile(fileName));
}

/** Returns one object per row, keyed by the header's column names. Every value is a string. */
export function readReferenceCsv(fileName) {
  return parse(readReferenceFile(fileName), { columns: true });
}
