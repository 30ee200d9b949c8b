import {createScratchFolder, routeCsv} from '../../tests/support/admin';
import {readRouteFile} from './routeFile';

const scratch = createScratchFolder();
afterAll(scratch.remove);

const read = async (content, options = {}) =>
  (
    await readRouteFile(scratch.write(content), {
      timeZone: 'America/Chicago',
      ...options,
    })
  ).plans;
const PLAIN = routeCsv([{}]);

test('rows become stops by order and task, wherever they stand in the file', async () => {
  const routes = await read(
    routeCsv([
      {sequence: '2', item: 'Wheelchair, 18"', serial: '0077'},
      {sequence: '1', task: 'pickup'},
      {
        item: 'Cushion',
        quantity: '2',
        recipient: '',
        address: '',
        route: 'EAST SIDE',
      },
    ]),
  );

  expect(routes).toMatchObject([
    {
      name: 'East side',
      stops: [
        {taskType: 'pickup', photoRequired: true, orderRef: '00417'},
        {
          photoRequired: false,
          windowStart: Date.parse('2027-03-22T14:00Z'),
          windowEnd: Date.parse('2027-03-22T18:30Z'),
          items: [
            {name: 'Wheelchair, 18"', serial: '0077'},
            {name: 'Cushion', quantity: 2, serial: null},
          ],
        },
      ],
    },
  ]);
});

test.each(
  Object.entries({
    'semicolons and decimal commas': `sep=;\n${routeCsv([{lat: '43,07', lng: '−89,4'}], ';')}`,
    tabs: routeCsv([{}], '\t'),
    'a byte order mark and Windows line ends': `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`,
    'a title and blank rows': `Routes for Monday\n\n${PLAIN.replace('\n', '\n,,,\n')}\n`,
    'headings as people write them': PLAIN.replace(/.*/, header =>
      header.toUpperCase().replaceAll('_', ' '),
    ),
    'a space after each separator': PLAIN.replace(/,(?! )/g, ', '),
    'another column order': PLAIN.replace(/^([^,]*),(.*)$/gm, '$2,$1'),
    'a column of the office’s own': routeCsv([{payer: 'Medicare'}]),
    'AM and PM': routeCsv([
      {window_start: '9 a.m.', window_end: '1:30:00\u202fPM'},
    ]),
    'an American date': routeCsv([{date: '3/22/27'}]),
    'a European date': routeCsv([{date: '22.03.2027 00:00'}]),
    'a long date': routeCsv([{date: 'Monday, March 22nd, 2027'}]),
    'typed values': routeCsv([
      {
        task: ' Delivery ',
        driver_email: 'Dana@Example.com',
        quantity: '1.0',
        photo_required: 'FALSE',
        serial: 'N/A',
      },
    ]),
    'guarded leading zeros': routeCsv([{order_ref: '="00417"'}]),
    'decomposed accents': PLAIN.normalize('NFD'),
  }),
)('a file with %s gives the same routes as a clean one', async (_, content) => {
  expect(await read(content)).toEqual(await read(PLAIN));
});

test.each([
  [
    {date: '03/04/2027'},
    'date: "03/04/2027" is ambiguous: it may be 2027-03-04 or 2027-04-03',
  ],
  [{date: '2027-02-30'}, 'date: "2027-02-30" is not a date'],
  [{date: '3/22/207'}, 'date: "3/22/207" is not a date'],
  [{window_start: '100'}, 'window_start: "100" is ambiguous'],
  [{window_end: '2:00'}, 'window_end: "2:00" is ambiguous'],
  [
    {window_start: '7:00', window_end: '8:00 PM'},
    'window_start: "7:00" is ambiguous',
  ],
  [{window_end: '08:00'}, 'window_end: Must not be before'],
  [
    {date: '2027-03-14', window_start: '02:30'},
    'window_start: "02:30" does not exist',
  ],
  [
    {date: '2027-11-07', window_start: '01:30'},
    'window_start: "01:30" is ambiguous: it comes twice',
  ],
  [{quantity: '1,000'}, 'quantity: "1,000" is ambiguous'],
  [{quantity: '1.5'}, 'quantity: "1.5" is not a whole number'],
  [
    {serial: '1.23457E+11'},
    'serial: "1.23457E+11" is a number that a spreadsheet has rounded',
  ],
  [{lat: '143'}, 'lat: '],
  [{recipient: ''}, 'recipient: Is empty'],
  [{task: 'repair'}, 'task: "repair" is not one of'],
])('%j is one fault that names its cause', async (row, message) => {
  const error = await read(routeCsv([row])).catch(refusal => refusal);

  expect(error.message).toContain(`Row 2, column ${message}`);
  expect(error.message).toContain('1 fault.');
});

test('an ambiguous date is settled by the option, or by another date in the file', async () => {
  expect(
    await read(routeCsv([{date: '03/04/2027'}]), {dateOrder: 'dmy'}),
  ).toMatchObject([{date: '2027-04-03'}]);
  expect(
    await read(routeCsv([{date: '03/04/2027'}, {date: '03/22/2027'}])),
  ).toMatchObject([{date: '2027-03-04'}, {date: '2027-03-22'}]);
});

test('a stop with no number follows the numbered ones', async () => {
  expect(
    await read(routeCsv([{order_ref: 'late'}, {sequence: '10'}])),
  ).toMatchObject([
    {stops: [{sequence: 10}, {orderRef: 'late', sequence: 11}]},
  ]);
});

test('every fault is named at once, by the row that a spreadsheet shows', async () => {
  const rows = [
    {instructions: 'Ring.\nWait.'},
    {address: '13 Elm St'},
    {quantity: '0'},
    {order_ref: ''},
  ];

  const {message} = await read(`Title\n\n${routeCsv(rows)}`).catch(
    refusal => refusal,
  );

  expect(message.match(/^Row [^:]+/gm)).toEqual([
    'Row 5, column address',
    'Row 6, column quantity',
    'Row 7, column order_ref',
  ]);
});

test.each([
  ['not UTF-8', Buffer.from(PLAIN, 'latin1')],
  ['not UTF-8', Buffer.from(PLAIN, 'utf16le')],
  ['No header row', ''],
  [
    'Row 3, column order_ref: Another stop',
    routeCsv([{}, {route: 'West side'}]),
  ],
  ['column serial no: Is not known', PLAIN.replace('serial', 'serial no')],
  [
    'column 17 (no heading): Is not known',
    routeCsv([{serial: '0077'}]).replace('serial', ''),
  ],
  [
    'Row 3, column serial: This stop already has',
    routeCsv([{serial: '0077'}, {serial: '0077'}]),
  ],
  ['Row 2: Has more cells than the header', PLAIN.replaceAll('"', '')],
  ['Row 3: A cell opens with a quotation mark', `${PLAIN}"East side,`],
  ['larger than 30 MB', Buffer.alloc(30_000_001)],
])('a file is refused with "%s"', async (message, content) => {
  await expect(read(content)).rejects.toThrow(message);
});
