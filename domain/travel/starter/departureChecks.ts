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

export const PRE_DEPARTURE_CHECKS: StarterGroup[] = [
  {
    setupTypes: ['caravan'],
    texts: ['Coupling locked on and pinned'],
  },
  {
    setupTypes: ['camperTrailer'],
    texts: [
      'Coupling locked and pin in',
      'Poles packed and lid latches locked',
      'Kitchen slide locked in',
      'Handbrake off and legs up',
    ],
  },
  {
    setupTypes: TOWED_SETUPS,
    texts: [
      'Safety chains crossed and shackled',
      'Trailer plug in and breakaway cable attached',
      'Jockey wheel stowed',
      'Indicators, brake lights and tail lights work',
      'Trailer brakes tested at walking pace',
      'Load balanced and within weight limits',
    ],
  },
  {
    setupTypes: ['caravan'],
    texts: ['Van handbrake off and stabilisers up', 'Towing mirrors fitted and adjusted'],
  },
  {
    setupTypes: ['motorhome'],
    texts: [
      'Loose items stowed',
      'Water pump off',
      'Outside lockers locked',
      'Driver knows the vehicle height',
    ],
  },
  {
    setupTypes: SELF_CONTAINED_SETUPS,
    texts: [
      'Aerial down, hatches and windows shut',
      'Fridge and cupboards latched',
      'Awning locked, step in and door locked',
    ],
  },
  {
    setupTypes: POWERED_SETUPS,
    texts: [
      'Gas off at the bottle',
      'Power lead and hoses disconnected',
      'Chocks and ramps on board',
    ],
  },
  {
    setupTypes: ['rooftopTent'],
    texts: [
      'Tent and rack within the roof load rating',
      'Tent mounts tight',
      'Cover zipped and latches shut',
      'Ladder secured',
      'Driver knows the height with the tent on',
    ],
  },
  {
    setupTypes: ['tent'],
    texts: [
      'Tent, fly and poles on board',
      'Pegs and mallet on board',
      'Bedding dry and torch within reach',
    ],
  },
  { setupTypes: ['swag'], texts: ['Swags and poles on board', 'Swags strapped down and covered'] },
  {
    setupTypes: UNPOWERED_SETUPS,
    texts: ['Gas bottle off, upright and secured', 'Heavy gear low and restrained'],
  },
  {
    setupTypes: CAMPING_SETUPS,
    texts: ['Tyre pressures and wheel nuts checked', 'Locator beacon within reach'],
  },
  {
    setupTypes: ROOM_SETUPS,
    texts: [
      'Confirmation and photo ID on hand',
      'Check-in time confirmed',
      'Doors and windows locked behind you',
    ],
  },
  { setupTypes: ['cabin'], texts: ['Linen packed if the cabin has none', 'Boom gate code saved'] },
  { setupTypes: ['motel'], texts: ['After-hours key arranged if arriving late'] },
  { setupTypes: ['resort'], texts: ['Transfers and tickets confirmed'] },
  {
    setupTypes: EVERY_SETUP,
    texts: [
      'Enough fuel and drinking water for the day',
      'Medications and first-aid kit within reach',
      'Road conditions, weather and fire bans checked',
      'Someone knows today’s route',
    ],
  },
  { setupTypes: CAMPING_SETUPS, texts: ['Final walk-around: over, under and behind'] },
];
