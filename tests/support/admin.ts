import {execFile, execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';
import {emulatorEnvironment} from '../../dev/stack/addresses';
import {ROOT} from '../../dev/stack/lifetime';

const ROW = {
  route: 'East side',
  date: '2027-03-22',
  driver_email: 'dana@example.com',
  sequence: '',
  recipient: 'Lucía Fernández',
  phone: '',
  address: '12 Elm St, Madison',
  lat: '43.07',
  lng: '-89.4',
  window_start: '09:00',
  window_end: '13:30',
  task: 'delivery',
  photo_required: '',
  instructions: '',
  order_ref: '00417',
  item: 'Folding walker',
  serial: '',
  hcpcs: '',
  quantity: '1',
};

/** A route file with one row for each entry, which says how that row differs from a plain delivery. */
export const routeCsv = (rows: Partial<typeof ROW>[], delimiter = ',') =>
  stringify(
    rows.map(row => ({...ROW, ...row})),
    {header: true, delimiter},
  );

export function createScratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'porchlight-admin-'));
  let made = 0;
  const newPath = () => path.join(folder, String(++made));
  return {
    newPath,
    write(content: string | Buffer) {
      const file = newPath();
      writeFileSync(file, content);
      return file;
    },
    remove: () => rmSync(folder, {recursive: true}),
  };
}

/** Runs the real command against the emulators. */
export function runAdmin(orgId: string, ...args: string[]) {
  return new Promise<{code: unknown; stdout: string; stderr: string}>(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'admin/main.ts', ...args, '--org', orgId],
      {cwd: ROOT, env: {...process.env, ...emulatorEnvironment}},
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );
}

const pdfText = (pdf: Buffer) =>
  execFileSync('pdftotext', ['-raw', '-', '-'], {input: pdf})
    .toString()
    .replace(/\s+/g, ' ');

/** The index's rows, each with its PDF's text. */
export function readExport(folder: string) {
  const read = (name: string) => readFileSync(path.join(folder, name));
  const [index = 'the index'] = readdirSync(folder).filter(name =>
    name.endsWith('.csv'),
  );
  return parse<Record<string, string> & {file: string}>(read(index), {
    columns: true,
    bom: true,
  }).map(row => ({...row, text: pdfText(read(row.file))}));
}
