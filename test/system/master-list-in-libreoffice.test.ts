import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { listMasterListEntries } from '@sop/client';
import { exportMasterList } from '@sop/documents/records';
import { createApprovedSop, createTestClient } from '@sop/fakes';
import { afterAll, beforeAll, expect, it } from 'vitest';

const CODES = ['001', '1-2', '1E5', '3/4', '12:30', 'MAR-01', 'TRUE', '=1+1', '-5', '10%', 'P-3', 'LOTO-003'];
/** Comma, double quote, UTF-8, first line 1, English (US), quoted fields are not forced to text, detect dates. */
const IMPORT_FILTER = 'CSV:44,34,76,1,,1033,false,true';

let directory, xml;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sop-master-list-'));
  const client = await createTestClient();
  for (const code of CODES) await createApprovedSop(client, { code, title: '=SUM(1,2) Łódź' });
  const csvPath = path.join(directory, 'list.csv');
  await writeFile(csvPath, exportMasterList(await listMasterListEntries(client)));
  await promisify(execFile)('soffice', [
    `-env:UserInstallation=${pathToFileURL(path.join(directory, 'profile'))}`,
    '--headless',
    `--infilter=${IMPORT_FILTER}`,
    '--convert-to',
    'fods',
    '--outdir',
    directory,
    csvPath,
  ]);
  xml = await readFile(path.join(directory, 'list.fods'), 'utf8');
}, 120_000);

afterAll(() => rm(directory, { recursive: true }));

it('has no formula', () => {
  expect(xml).not.toContain('table:formula');
});

it('reads every code as text', () => {
  const firstCells = xml.matchAll(
    /<table:table-row[^>]*>\s*<table:table-cell[^>]*office:value-type="(\w+)"/g,
  );

  expect(Array.from(firstCells, ([, valueType]) => valueType)).toEqual(
    ['Code', ...CODES].map(() => 'string'),
  );
});

it('reads the next review as a date', () => {
  expect(xml).toContain('office:date-value="2028-01-10"');
});

it('reads letters outside ASCII', () => {
  expect(xml).toContain('Łódź');
});
