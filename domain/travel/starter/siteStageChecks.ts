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

export const SET_UP_CHECKS: StarterGroup[] = [
  {
    setupTypes: CAMPING_SETUPS,
    texts: ['Look up: no overhanging limbs', 'Stay clear of creek beds and low ground'],
  },
  {
    setupTypes: TOWED_SETUPS,
    texts: [
      'Reverse in with a spotter',
      'Level side to side',
      'Chock the wheels and apply the handbrake',
      'Unhitch and level front to back',
      'Lower the stabiliser legs',
    ],
  },
  {
    setupTypes: ['motorhome', 'rooftopTent'],
    texts: ['Level the vehicle on ramps', 'Apply the handbrake'],
  },
  { setupTypes: ['camperTrailer'], texts: ['Open the canvas and tension the poles'] },
  {
    setupTypes: POWERED_SETUPS,
    texts: [
      'Uncoil and connect the 15 amp lead',
      'Connect water and sullage hoses',
      'Turn on the gas and check the fridge',
      'Put out the awning and tie it down',
    ],
  },
  {
    setupTypes: ['rooftopTent'],
    texts: ['Open the tent and lock the ladder', 'Fit the window rods'],
  },
  { setupTypes: ['tent', 'swag'], texts: ['Clear the ground and lay the groundsheet'] },
  {
    setupTypes: ['tent'],
    texts: ['Pitch with the door away from the wind', 'Peg the fly and every guy rope'],
  },
  {
    setupTypes: ['swag'],
    texts: ['Roll out upwind of the fire, away from embers', 'Keep the swag zipped shut'],
  },
  { setupTypes: UNPOWERED_SETUPS, texts: ['Set up the stove outside: no gas where you sleep'] },
  {
    setupTypes: ROOM_SETUPS,
    texts: [
      'Collect keys and note the check-out time',
      'Find the emergency exits',
      'Connect to Wi-Fi',
    ],
  },
  { setupTypes: ['cabin'], texts: ['Turn on the fridge and make the beds'] },
  { setupTypes: ['motel'], texts: ['Bring valuables in from the car'] },
  { setupTypes: ['resort'], texts: ['Lock valuables in the safe'] },
];

export const ENJOY_CHECKS: StarterGroup[] = [
  {
    setupTypes: EVERY_SETUP,
    texts: [
      'Tell someone at home you’ve arrived',
      'Ask locals what’s worth seeing',
      'Check tomorrow’s weather',
      'Record spending as you go',
    ],
  },
  {
    setupTypes: CAMPING_SETUPS,
    texts: ['Check fire bans before lighting up', 'Lock food and rubbish away from wildlife'],
  },
  { setupTypes: POWERED_SETUPS, texts: ['Keep an eye on water and battery levels'] },
  { setupTypes: ['resort'], texts: ['Check which meals and activities are included'] },
];

export const PACK_DOWN_CHECKS: StarterGroup[] = [
  {
    setupTypes: SELF_CONTAINED_SETUPS,
    texts: [
      'Roll up and lock the awning',
      'Lower the aerial and close the hatches',
      'Latch the cupboards and fridge',
      'Empty the toilet at a dump point',
      'Put the step away',
    ],
  },
  {
    setupTypes: ['camperTrailer'],
    texts: [
      'Zip the windows and stow the poles',
      'Fold the canvas clear of the seals',
      'Lock the kitchen away',
    ],
  },
  { setupTypes: POWERED_SETUPS, texts: ['Turn off the gas', 'Stow the power lead and hoses'] },
  { setupTypes: TOWED_SETUPS, texts: ['Raise the legs and hitch up'] },
  {
    setupTypes: ['rooftopTent'],
    texts: [
      'Let the fabric dry',
      'Fold the tent and tuck the fabric in',
      'Tighten the cover straps',
    ],
  },
  {
    setupTypes: ['caravan', 'motorhome', 'camperTrailer', 'rooftopTent'],
    texts: ['Collect the chocks and ramps'],
  },
  {
    setupTypes: ['tent'],
    texts: ['Sweep out the tent and dry the fly', 'Count the pegs and poles'],
  },
  {
    setupTypes: ['swag'],
    texts: ['Shake out and air the swag', 'Roll it with the poles and strap it tight'],
  },
  {
    setupTypes: CAMPING_SETUPS,
    texts: ['Put the fire out with water until it’s cold', 'Take all rubbish with you'],
  },
  { setupTypes: ['cabin'], texts: ['Wash the dishes and empty the fridge'] },
  { setupTypes: ['motel', 'resort'], texts: ['Empty the safe and the bar fridge'] },
  {
    setupTypes: ROOM_SETUPS,
    texts: [
      'Collect chargers and check under the beds',
      'Check and settle the bill',
      'Return the keys',
    ],
  },
];
