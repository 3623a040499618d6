import {
  buildItinerary,
  countUnbookedNights,
  findEntryForNight,
  findNextUnbookedDate,
} from '../itinerary';

const TRIP = { startDate: '2027-01-15', endDate: '2027-01-22' };

function buildStay(checkIn, nights) {
  return { id: checkIn, checkIn, nights };
}

function listGaps(...stays) {
  return buildItinerary(TRIP, stays)
    .filter(entry => entry.stay === null)
    .map(entry => [entry.checkIn, entry.nights]);
}

it('counts four nights across the end of daylight saving', () => {
  expect(
    countUnbookedNights(buildItinerary({ startDate: '2027-04-02', endDate: '2027-04-06' }, [])),
  ).toBe(4);
});

it('finds the gaps before, between and after stays', () => {
  expect(listGaps(buildStay('2027-01-20', 1), buildStay('2027-01-16', 2))).toEqual([
    ['2027-01-15', 1],
    ['2027-01-18', 2],
    ['2027-01-21', 1],
  ]);
});

it('finds no gap after a stay that lies within a longer one', () => {
  expect(listGaps(buildStay('2027-01-15', 7), buildStay('2027-01-16', 1))).toEqual([]);
});

it('limits gaps to the dates of the trip', () => {
  expect(listGaps(buildStay('2027-01-01', 2), buildStay('2027-02-01', 2))).toEqual([
    ['2027-01-15', 7],
  ]);
});

it('assigns the night of a changeover to the arriving stay', () => {
  const itinerary = buildItinerary(TRIP, [buildStay('2027-01-15', 2), buildStay('2027-01-17', 1)]);
  expect(findEntryForNight(itinerary, '2027-01-17').stay.checkIn).toBe('2027-01-17');
});

it('has no entry for the night of the end date', () => {
  expect(findEntryForNight(buildItinerary(TRIP, []), '2027-01-22')).toBeNull();
});

it('skips past nights when finding the next unbooked date', () => {
  expect(
    findNextUnbookedDate(buildItinerary(TRIP, [buildStay('2027-01-16', 2)]), '2027-01-17'),
  ).toBe('2027-01-18');
});
