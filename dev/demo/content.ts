import type { Account, Activity } from '@lotline/core';

/** Everything here is made up. */

export const DEMO_COMPANY_NAME = 'Greenway Grounds';
export const DEMO_PASSWORD = 'greenway-demo';
export const DEMO_USERS = [
  { email: 'morgan@greenway.example', displayName: 'Morgan Hale', role: 'manager' },
  { email: 'sam@greenway.example', displayName: 'Sam Ortiz', role: 'member' },
  { email: 'riley@greenway.example', displayName: 'Riley Chen', role: 'member' },
] as const;

export const DEMO_ACCOUNTS: [
  name: string,
  status: Account['status'],
  contactName: string,
  contactRole: string,
][] = [
  ['Alder Court Apartments', 'active', 'Priya Nair', 'Property manager'],
  ['Bell & Finch Law Office', 'quoted', 'Howard Finch', 'Partner'],
  ['Birch Plaza', 'contacted', 'Lena Wong', 'Facilities'],
  ['Brookside Veterinary', 'new', 'Carla Mendes', 'Practice manager'],
  ['Cedar Hill School', 'active', 'Tomas Berg', 'Head custodian'],
  ['Copper Kettle Diner', 'won', 'June Alvarez', 'Owner'],
  ['Delgado Residence', 'quoted', 'Rosa Delgado', 'Homeowner'],
  ['Eastgate Self Storage', 'inactive', 'Walt Pruitt', 'Site manager'],
  ['Fairview Senior Living', 'active', 'Denise Okafor', 'Director'],
  ['First Valley Credit Union', 'active', 'Glen Sato', 'Branch manager'],
  ['Foxglove Inn', 'contacted', 'Maeve Doyle', 'Innkeeper'],
  ['Granite Auto Body', 'lost', 'Rick Novak', 'Owner'],
  ['Harbor Point Marina', 'new', 'Elise Marchand', 'Dockmaster'],
  ['Hillcrest Church', 'active', 'Paul Whitaker', 'Trustee'],
  ['Kowalski Residence', 'active', 'Anna Kowalski', 'Homeowner'],
  ['Lakeview Condominiums', 'quoted', 'Stuart Boyd', 'Board treasurer'],
  ['Maple Street Dental', 'active', 'Nadia Rahman', 'Office manager'],
  ['Millpond Brewing', 'contacted', 'Cole Jensen', 'Owner'],
  ['Northfield Business Park', 'active', 'Irene Castillo', 'Asset manager'],
  ['O’Brien Lawn Bowls Club', 'new', 'Declan O’Brien', 'Secretary'],
  ['Orchard Lane HOA', 'quoted', 'Beth Sandberg', 'Board president'],
  ['Peña Roofing', 'active', 'Marco Peña', 'Owner'],
  ['Pine Knoll Daycare', 'won', 'Tasha Greene', 'Director'],
  ['Quarry Road Townhomes', 'contacted', 'Victor Lam', 'Property manager'],
  ['Riverbend Medical Center', 'active', 'Joan Petrakis', 'Facilities'],
  ['Stonewall Farm Stand', 'lost', 'Abe Lindqvist', 'Owner'],
  ['Sunrise Fitness', 'new', 'Kira Holt', 'General manager'],
  ['Thompson Residence', 'inactive', 'Ed Thompson', 'Homeowner'],
  ['Westbrook Library', 'active', 'Mina Farouk', 'Director'],
  ['Willow Creek Golf Range', 'quoted', 'Hank Dubois', 'Superintendent'],
];

export const DEMO_SOURCES = ['Referral', 'Yard sign', 'Website', 'Home show'];
export const DEMO_ACCESS_NOTES = [
  'Gate code 4411. Park behind the dumpsters.',
  'Friendly dog in the back yard. Latch the side gate.',
  'No mowers before 9 am.',
];
export const DEMO_TASK_TITLES = [
  'Send the revised quote',
  'Measure the back lot',
  'Call about spring cleanup',
  'Check the drainage by the entrance',
  'Confirm the snow contract',
];

/** In the order in which they happen as an account progresses. */
export const DEMO_ACTIVITIES: [kind: Activity['kind'], bodies: string[]][] = [
  [
    'call',
    [
      'Wants weekly mowing and a price for mulching the front beds.',
      'Their plow contractor retired. Asked what we charge per storm.',
      'Water pools by the walkway after rain. Wants someone to look.',
    ],
  ],
  [
    'visit',
    [
      'Walked the property. The north slope needs a walk-behind.',
      'Two dead ash trees near the drive. About 14 yards of mulch.',
      'Measured the lot and marked the irrigation heads.',
    ],
  ],
  [
    'email',
    [
      'Sent the seasonal quote, with aeration as an option.',
      'Sent the estimate and our insurance certificate.',
    ],
  ],
  [
    'meeting',
    [
      'Signed for the season. Start the week of the first thaw.',
      'Agreed on the scope. They want invoices monthly.',
    ],
  ],
  [
    'text',
    [
      'Told them the crew is coming Thursday morning.',
      'They are happy with the cleanup, and asked about hedge trimming.',
    ],
  ],
];
