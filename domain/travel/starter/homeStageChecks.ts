import {
  CAMPING_SETUPS,
  EVERY_SETUP,
  POWERED_SETUPS,
  ROOM_SETUPS,
  SELF_CONTAINED_SETUPS,
  TOWED_SETUPS,
  UNPOWERED_SETUPS,
  type StarterGroup,
} from './setupGroups';

export const PLAN_CHECKS: StarterGroup[] = [
  {
    setupTypes: EVERY_SETUP,
    texts: [
      'Agree on dates and a budget',
      'Map the route and fuel stops',
      'Book stays',
      'Arrange care for pets and the garden',
      'Check insurance and roadside cover',
    ],
  },
  { setupTypes: CAMPING_SETUPS, texts: ['Get park passes and permits'] },
  {
    setupTypes: SELF_CONTAINED_SETUPS,
    texts: ['Check site lengths and height limits', 'Find dump points and water refills'],
  },
  { setupTypes: ['camperTrailer'], texts: ['Check that the tracks are open to trailers'] },
  { setupTypes: ['rooftopTent'], texts: ['Choose sites where you can camp in the vehicle'] },
  { setupTypes: ['tent', 'swag'], texts: ['Choose sites with shade and soft ground'] },
  { setupTypes: ['cabin'], texts: ['Ask what linen and cookware are supplied'] },
  { setupTypes: ['motel'], texts: ['Ask about parking and reception hours'] },
  { setupTypes: ['resort'], texts: ['Book transfers, dinners and activities'] },
];

export const BEFORE_YOU_GO_CHECKS: StarterGroup[] = [
  { setupTypes: TOWED_SETUPS, texts: ['Service wheel bearings and brakes'] },
  {
    setupTypes: POWERED_SETUPS,
    texts: [
      'Weigh the loaded vehicle',
      'Fill water tanks and gas bottles',
      'Charge the house battery',
    ],
  },
  {
    setupTypes: SELF_CONTAINED_SETUPS,
    texts: ['Test the smoke alarm', 'Cool the fridge the night before'],
  },
  { setupTypes: ['rooftopTent'], texts: ['Fit the tent and tighten the mounts'] },
  { setupTypes: ['tent'], texts: ['Pitch the tent at home and count the parts'] },
  { setupTypes: ['swag'], texts: ['Season new canvas: soak it and let it dry'] },
  { setupTypes: CAMPING_SETUPS, texts: ['Check the locator beacon’s registration and battery'] },
  {
    setupTypes: EVERY_SETUP,
    texts: [
      'Check the vehicle’s service and registration',
      'Confirm bookings',
      'Fill prescriptions',
      'Download offline maps',
      'Check fruit quarantine rules at state borders',
      'Leave the itinerary with someone at home',
      'Hold the mail and arrange the bins',
    ],
  },
];

export const PACK_CHECKS: StarterGroup[] = [
  { setupTypes: TOWED_SETUPS, texts: ['Load heavy gear low and over the axles'] },
  { setupTypes: ['motorhome'], texts: ['Load heavy gear low and between the axles'] },
  { setupTypes: UNPOWERED_SETUPS, texts: ['Load shelter and lights last, so they come out first'] },
  { setupTypes: ROOM_SETUPS, texts: ['Keep medications and valuables in a day bag'] },
];

export const HOME_RESET_CHECKS: StarterGroup[] = [
  {
    setupTypes: SELF_CONTAINED_SETUPS,
    texts: ['Empty the fridge and leave it ajar', 'Clean the toilet cassette'],
  },
  {
    setupTypes: POWERED_SETUPS,
    texts: [
      'Drain the water tanks',
      'Put the house battery on charge',
      'Check that the gas is off',
    ],
  },
  { setupTypes: ['motorhome'], texts: ['Put the engine battery on a maintainer'] },
  {
    setupTypes: ['camperTrailer'],
    texts: ['Open the camper and dry the canvas', 'Clean the dust seals'],
  },
  { setupTypes: ['rooftopTent'], texts: ['Open the tent and dry it', 'Air the mattress'] },
  {
    setupTypes: ['tent'],
    texts: ['Dry the tent fully before storing it', 'Repair tears and replace bent pegs'],
  },
  { setupTypes: ['swag'], texts: ['Dry the canvas and mattress'] },
  {
    setupTypes: ROOM_SETUPS,
    texts: ['Unpack the bags', 'Check receipts and that any bond came back'],
  },
  {
    setupTypes: EVERY_SETUP,
    texts: [
      'Do the washing',
      'Restock the first-aid kit and supplies',
      'Enter the last expenses',
      'Add what you missed to the packing list',
    ],
  },
];
