import { PAID_STAY, TRIP } from '../../../../dev/storybook/travelFixtures';
import { buildItinerary } from '../../../../domain/travel/itinerary';
import { formatItinerary, formatTripTiming } from '../describeTrip';

it('formats the itinerary with booking details and unbooked nights, without costs', () => {
  expect(
    formatItinerary(TRIP, buildItinerary(TRIP, [PAID_STAY]), '2027-01-11').split('\n'),
  ).toEqual([
    'Flinders Ranges',
    '15 – 22 January · Caravan',
    '',
    'Fri 15 Jan · 3\u00a0nights',
    'Wilpena Pound',
    'Wilpena Road, Flinders Ranges SA',
    'Phone: (08) 5550 0142',
    'Booking: WP-20417',
    '',
    'Mon 18 Jan · 4\u00a0nights',
    'Nothing booked',
  ]);
});

it.each([
  ['2027-01-11', 'In 4 days'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-15', 'Day 1 of 8'],
])('formats the timing on %s as "%s"', (today, expectedText) => {
  expect(formatTripTiming(TRIP, today)).toBe(expectedText);
});
