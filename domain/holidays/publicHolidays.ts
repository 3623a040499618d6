import type { Household } from '../crew/rows';
import australia from './australia.json';

export const LAST_HOLIDAY_YEAR = australia.lastYear;

export interface PublicHoliday {
  date: string;
  name: string;
}

export type HolidayArea = Pick<Household, 'country' | 'region'>;

/** Lists whole-day holidays by date. The list is empty for an area or year that is not bundled. */
export function listPublicHolidays({
  country,
  region,
  year,
}: HolidayArea & { year: number }): PublicHoliday[] {
  if (country !== 'AU' || region === null || !(region in australia.regions)) {
    return [];
  }
  return Object.entries(australia.regions[region])
    .filter(([date]) => date.startsWith(`${year}-`))
    .map(([date, name]) => ({ date, name }));
}
