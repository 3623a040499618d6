import {
  CAMPING_SETUPS,
  EVERY_SETUP,
  POWERED_SETUPS,
  ROOM_SETUPS,
  SELF_CATERED_SETUPS,
  SELF_CONTAINED_SETUPS,
  TOWED_SETUPS,
  UNPOWERED_SETUPS,
  type StarterGroup,
} from './setupGroups';

interface StarterPackingGroup extends StarterGroup {
  category: string;
  quantity?: number;
}

const STARTER_PACKING_GROUPS: StarterPackingGroup[] = [
  {
    category: 'Caravan gear',
    setupTypes: ['caravan'],
    texts: [
      'Towing mirrors',
      'Stabiliser winder and pads',
      'Awning hook and tie-downs',
      'Tow ball weight scale',
    ],
  },
  {
    category: 'Motorhome gear',
    setupTypes: ['motorhome'],
    texts: [
      'Awning winder',
      'Windscreen privacy screen',
      'Vehicle height card for the dash',
      'Spare locker and water cap keys',
    ],
  },
  {
    category: 'Camper trailer gear',
    setupTypes: ['camperTrailer'],
    texts: [
      'Camper poles and spreader bars',
      'Annexe walls and floor',
      'Annexe pegs and ropes',
      'Stabiliser leg winder',
      'Canvas repair kit',
    ],
  },
  {
    category: 'Rooftop tent gear',
    setupTypes: ['rooftopTent'],
    texts: [
      'Ladder and extension',
      'Window awning rods',
      'Spanner for the tent mounts',
      'Anti-condensation mat',
      'Hanging shoe bag',
    ],
  },
  {
    category: 'Tent gear',
    setupTypes: ['tent'],
    texts: [
      'Tent and fly',
      'Tent poles',
      'Tent pegs and guy ropes',
      'Sleeping mats or stretchers',
      'Mattress pump',
      'Pole splint and patch kit',
    ],
  },
  {
    category: 'Swag gear',
    setupTypes: ['swag'],
    texts: ['Swags and mattresses', 'Swag poles, pegs and ropes', 'Tarp for wet nights'],
  },
  { category: 'Swag gear', setupTypes: ['swag'], quantity: 2, texts: ['Ratchet straps'] },
  { category: 'Site and power', setupTypes: TOWED_SETUPS, texts: ['Coupling lock'] },
  {
    category: 'Site and power',
    setupTypes: POWERED_SETUPS,
    texts: ['15 amp power lead', 'Drinking water hose and tap fittings', 'Sullage hose'],
  },
  { category: 'Site and power', setupTypes: POWERED_SETUPS, quantity: 4, texts: ['Wheel chocks'] },
  {
    category: 'Site and power',
    setupTypes: ['caravan', 'motorhome', 'camperTrailer', 'rooftopTent'],
    quantity: 2,
    texts: ['Levelling ramps'],
  },
  {
    category: 'Site and power',
    setupTypes: ['caravan', 'motorhome', 'camperTrailer', 'rooftopTent'],
    texts: ['Spirit level'],
  },
  {
    category: 'Site and power',
    setupTypes: SELF_CONTAINED_SETUPS,
    texts: ['Toilet chemicals', 'Gloves for the dump point'],
  },
  { category: 'Site and power', setupTypes: ['tent', 'swag'], texts: ['Groundsheet'] },
  {
    category: 'Site and power',
    setupTypes: CAMPING_SETUPS,
    texts: [
      'Camp chairs',
      'Folding table',
      'Mallet',
      'Lantern',
      'Head torches and batteries',
      'Long-handled shovel',
      'Dustpan and brush',
      'Clothesline and pegs',
    ],
  },
  {
    category: 'Kitchen',
    setupTypes: UNPOWERED_SETUPS,
    texts: ['Camp stove and gas', 'Esky or portable fridge', 'Wash-up tub'],
  },
  { category: 'Kitchen', setupTypes: UNPOWERED_SETUPS, quantity: 2, texts: ['Water jerry cans'] },
  {
    category: 'Kitchen',
    setupTypes: CAMPING_SETUPS,
    texts: [
      'Billy or kettle',
      'Frypan and saucepan',
      'Plates, mugs and cutlery',
      'Sharp knife and chopping board',
      'Tongs and can opener',
      'Matches or lighter',
    ],
  },
  {
    category: 'Kitchen',
    setupTypes: SELF_CATERED_SETUPS,
    texts: ['Tea, coffee and pantry basics', 'Detergent, sponge and tea towels', 'Rubbish bags'],
  },
  {
    category: 'Kitchen',
    setupTypes: EVERY_SETUP,
    texts: ['Water bottles', 'Snacks for the journey'],
  },
  { category: 'Bedding', setupTypes: UNPOWERED_SETUPS, texts: ['Sleeping bags'] },
  {
    category: 'Bedding',
    setupTypes: ['caravan', 'motorhome', 'camperTrailer', 'cabin'],
    texts: ['Sheets and doona'],
  },
  { category: 'Bedding', setupTypes: SELF_CATERED_SETUPS, texts: ['Pillows'] },
  { category: 'Bedding', setupTypes: ['motel'], texts: ['Earplugs and eye mask'] },
  {
    category: 'Clothes',
    setupTypes: EVERY_SETUP,
    texts: [
      'Everyday clothes',
      'Underwear and socks',
      'Pyjamas',
      'Warm jumper',
      'Rain jacket',
      'Hat and sunglasses',
      'Swimmers',
      'Walking shoes',
      'Thongs',
    ],
  },
  { category: 'Clothes', setupTypes: ['motel'], texts: ['Overnight bag for one-night stops'] },
  {
    category: 'Clothes',
    setupTypes: ['resort'],
    texts: ['Outfit for dinner', 'Beach bag', 'Rash vest and goggles'],
  },
  { category: 'Clothes', setupTypes: ROOM_SETUPS, texts: ['Laundry bag'] },
  {
    category: 'Toiletries',
    setupTypes: EVERY_SETUP,
    texts: [
      'Toothbrushes and toothpaste',
      'Soap, shampoo and deodorant',
      'Sunscreen',
      'Insect repellent',
    ],
  },
  { category: 'Toiletries', setupTypes: SELF_CATERED_SETUPS, texts: ['Towels', 'Toilet paper'] },
  {
    category: 'Health and safety',
    setupTypes: EVERY_SETUP,
    texts: ['Medications and prescriptions', 'First-aid kit'],
  },
  {
    category: 'Health and safety',
    setupTypes: CAMPING_SETUPS,
    quantity: 2,
    texts: ['Snake bite bandages'],
  },
  {
    category: 'Health and safety',
    setupTypes: CAMPING_SETUPS,
    texts: ['Personal locator beacon', 'Fire extinguisher and fire blanket', 'UHF radio'],
  },
  {
    category: 'Vehicle',
    setupTypes: CAMPING_SETUPS,
    texts: [
      'Spare tyre, jack and wheel brace',
      'Tyre gauge and compressor',
      'Jump starter or leads',
      'Tool kit, fuses and tape',
      'Paper maps',
    ],
  },
  {
    category: 'Documents and devices',
    setupTypes: EVERY_SETUP,
    texts: ['Licence, Medicare and bank cards', 'Phone chargers and power bank', 'Spare keys'],
  },
  { category: 'Documents and devices', setupTypes: ROOM_SETUPS, texts: ['Booking confirmation'] },
  {
    category: 'Documents and devices',
    setupTypes: ['resort'],
    texts: ['Tickets, and passports if going overseas'],
  },
  { category: 'Other', setupTypes: ['cabin'], texts: ['Torch for the walk to the amenities'] },
  { category: 'Other', setupTypes: EVERY_SETUP, texts: ['Books, cards and games'] },
];

export const STARTER_PACKING_ITEMS = STARTER_PACKING_GROUPS.flatMap(({ texts, ...fields }) =>
  texts.map(text => ({ ...fields, text })),
).map((item, order) => ({ ...item, order }));

/** In the order in which lists show them. */
export const STARTER_CATEGORIES = [...new Set(STARTER_PACKING_GROUPS.map(group => group.category))];
