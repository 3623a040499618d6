import { deriveId } from '../../domain/core/ids';
import type { RegularStay, RegularStayItem, StayDirection } from '../../domain/regularStays/rows';
import { HOUSEHOLD_ID } from './fixtures';

export function buildStay(name: string, frequency: string): RegularStay {
  return {
    id: deriveId('regularStay', name),
    householdId: HOUSEHOLD_ID,
    name,
    frequency,
    resetAt: null,
  };
}

export const NAN_STAY = buildStay('Leo at Nan’s', 'Every second weekend');

export function buildStayItems(
  direction: StayDirection,
  texts: string[],
  checkedCount = 0,
): RegularStayItem[] {
  return texts.map((text, order) => ({
    id: deriveId('regularStayItem', direction, text),
    householdId: HOUSEHOLD_ID,
    stayId: NAN_STAY.id,
    direction,
    text,
    order,
    checkedAt: order < checkedCount ? '2027-01-10T20:12:00.000Z' : null,
  }));
}

export const NAN_STAY_ITEMS = [
  ...buildStayItems(
    'going',
    ['Pyjamas', 'Toothbrush', 'Asthma puffer', 'Swimmers and hat', 'Teddy'],
    3,
  ),
  ...buildStayItems('returning', ['Teddy', 'Wet towels']),
];
