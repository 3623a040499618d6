import recurrence from '../components/recurrence/locales/en.json';
import away from '../features/away/locales/en.json';
import calendar from '../features/calendar/locales/en.json';
import crew from '../features/crew/locales/en.json';
import help from '../features/help/locales/en.json';
import money from '../features/money/locales/en.json';
import more from '../features/more/locales/en.json';
import onboarding from '../features/onboarding/locales/en.json';
import records from '../features/records/locales/en.json';
import regularStays from '../features/regularStays/locales/en.json';
import reminders from '../features/reminders/locales/en.json';
import safety from '../features/safety/locales/en.json';
import settings from '../features/settings/locales/en.json';
import subscription from '../features/subscription/locales/en.json';
import tasks from '../features/tasks/locales/en.json';
import travel from '../features/travel/locales/en.json';
import unsavedEdits from '../features/unsavedEdits/locales/en.json';
import common from './locales/en.json';

/**
 * One namespace for each feature. Three sections are looked up across all namespaces:
 * `errors` by error code, `edits` by mutation name and `help` by route name.
 */
export const ENGLISH_RESOURCES = {
  common,
  away,
  calendar,
  crew,
  help,
  money,
  more,
  onboarding,
  records,
  recurrence,
  regularStays,
  reminders,
  safety,
  settings,
  subscription,
  tasks,
  travel,
  unsavedEdits,
};

type Namespace = keyof typeof ENGLISH_RESOURCES;

export const NAMESPACES = Object.keys(ENGLISH_RESOURCES) as Namespace[];
