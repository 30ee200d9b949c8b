import type {StopInput} from '../../functions/operations';

export type Visit = Omit<StopInput, 'orderRef' | 'windowStart' | 'windowEnd'>;
type Item = Visit['items'][number];

function unit(name: string, hcpcs: string, serial: string): Item {
  return {name, hcpcs, serial, quantity: 1};
}

function stock(name: string, hcpcs: string, quantity: number): Item {
  return {name, hcpcs, quantity};
}

export const DEPOT = {lat: 43.1275, lng: -89.3585};

/** Invented people at invented addresses, in the order of a loop around one town. */
export const VISITS: Visit[] = [
  {
    recipientName: 'Margaret Ellison',
    contactPhone: '(608) 555-0142',
    address: '418 Alder St, Apt 2, Madison, WI 53704',
    lat: 43.1312,
    lng: -89.3718,
    taskType: 'delivery',
    instructions:
      'Use the side ramp. She is slow to the door, so give her a minute.',
    items: [
      unit('Oxygen concentrator, 5 L', 'E1390', 'OC5-20931'),
      stock('Nasal cannula, 7 ft', 'A4615', 4),
    ],
  },
  {
    recipientName: 'Harold Okafor',
    contactPhone: '(608) 555-0117',
    address: '77 Birchmont Ave, Madison, WI 53704',
    lat: 43.1395,
    lng: -89.3521,
    taskType: 'fitting',
    instructions: 'Home from a hip replacement. His daughter Nia will sign.',
    items: [
      unit('Lightweight wheelchair, 18 in', 'K0003', 'WC18-77412'),
      stock('Foam seat cushion', 'E2601', 1),
    ],
  },
  {
    recipientName: 'Lucía Fernández',
    contactPhone: '(608) 555-0163',
    address: '902 Cedar Hollow Ct, Madison, WI 53704',
    lat: 43.1368,
    lng: -89.3274,
    taskType: 'pickup',
    instructions: 'Speaks Spanish. The bed is in the front room.',
    items: [
      unit('Semi-electric hospital bed', 'E0260', 'HB-550218'),
      unit('Trapeze bar', 'E0910', 'TB-10457'),
    ],
  },
  {
    recipientName: 'Walter Brandt',
    contactPhone: '(608) 555-0128',
    address: '15 Dogwood Ln, Madison, WI 53714',
    lat: 43.1262,
    lng: -89.3082,
    taskType: 'delivery',
    items: [
      stock('Folding walker with wheels', 'E0143', 1),
      stock('Bedside commode', 'E0163', 1),
    ],
  },
  {
    recipientName: 'Priya Raman',
    contactPhone: '(608) 555-0190',
    address: '230 Elmcrest Dr, Unit 14, Madison, WI 53714',
    lat: 43.1171,
    lng: -89.3305,
    taskType: 'fitting',
    instructions: 'Buzz 14. Bring the small and the medium cushion.',
    items: [
      unit('Auto CPAP', 'E0601', 'CP-23A90311'),
      stock('Nasal mask', 'A7034', 1),
      stock('Disposable filter', 'A7038', 6),
    ],
  },
  {
    recipientName: 'Eugene Kowalczyk',
    address:
      'Fernwood Assisted Living, 5100 Fernwood Rd, Room 208, Madison, WI 53704',
    lat: 43.1184,
    lng: -89.3549,
    taskType: 'delivery',
    photoRequired: true,
    instructions: 'Check in at the front desk. A nurse will sign.',
    items: [
      unit('Hydraulic patient lift', 'E0630', 'PL-884120'),
      stock('Full-body sling, large', 'E0621', 2),
    ],
  },
  {
    recipientName: 'Mai Xiong',
    contactPhone: '(608) 555-0151',
    address: '64 Garnet Way, Madison, WI 53716',
    lat: 43.0781,
    lng: -89.3112,
    taskType: 'delivery',
    items: [unit('Nebulizer with compressor', 'E0570', 'NB-30672')],
  },
  {
    recipientName: 'Dorothy Lindqvist',
    contactPhone: '(608) 555-0109',
    address: '1821 Hawthorn Ter, Madison, WI 53716',
    lat: 43.0702,
    lng: -89.2951,
    taskType: 'pickup',
    instructions: 'There is a friendly dog in the yard. Close the gate.',
    items: [unit('Standard wheelchair, 16 in', 'K0001', 'WC16-40288')],
  },
  {
    recipientName: 'Jerome Whitaker',
    contactPhone: '(608) 555-0176',
    address: '340 Ironwood Pl, Madison, WI 53716',
    lat: 43.0598,
    lng: -89.3068,
    taskType: 'fitting',
    items: [stock('Forearm crutches, pair', 'E0110', 1)],
  },
  {
    recipientName: 'Agnes Tremblay',
    contactPhone: '(608) 555-0135',
    address: '9 Juniper Row, Madison, WI 53711',
    lat: 43.0441,
    lng: -89.4612,
    taskType: 'delivery',
    items: [
      unit('Suction pump', 'E0600', 'SP-61904'),
      stock('Suction canister', 'A7000', 3),
    ],
  },
  {
    recipientName: 'Samir Haddad',
    contactPhone: '(608) 555-0184',
    address: '2706 Kestrel Dr, Madison, WI 53711',
    lat: 43.0322,
    lng: -89.4803,
    taskType: 'pickup',
    items: [unit('Oxygen concentrator, 10 L', 'E1390', 'OC10-11846')],
  },
  {
    recipientName: 'Ruth Abernathy',
    contactPhone: '(608) 555-0122',
    address: '512 Larkspur St, Madison, WI 53713',
    lat: 43.0389,
    lng: -89.3941,
    taskType: 'delivery',
    items: [stock('Quad cane', 'E0105', 1)],
  },
  // The seed stops short of these, so the first stops added in the panel are new faces.
  {
    recipientName: 'Nadia Petrov',
    contactPhone: '(608) 555-0191',
    address: '64 Maplewood Ter, Madison, WI 53704',
    lat: 43.1221,
    lng: -89.3684,
    taskType: 'delivery',
    items: [unit('Nebulizer with compressor', 'E0570', 'NB-30417')],
  },
  {
    recipientName: 'Curtis Yamada',
    contactPhone: '(608) 555-0168',
    address: '1820 Northgate Way, Madison, WI 53704',
    lat: 43.1236,
    lng: -89.3372,
    taskType: 'delivery',
    items: [stock('Shower chair', 'E0240', 1)],
  },
];
