import { ENGLISH_RESOURCES } from '../../i18n/resources';
import { SCREEN_GROUPS } from '../routes';

const ROUTE_NAMES = [...new Set(Object.values(SCREEN_GROUPS).flatMap(Object.keys))];
const HELP_ENTRIES = Object.values(ENGLISH_RESOURCES).flatMap(resource =>
  Object.entries(resource.help ?? {}),
);

it('has one help topic for each route', () => {
  expect(HELP_ENTRIES.map(([routeName]) => routeName).sort()).toEqual(ROUTE_NAMES.sort());
});

it.each(HELP_ENTRIES)(
  'gives the help for %s a title, a summary and questions',
  (_routeName, topic) => {
    expect(topic).toEqual({
      title: expect.any(String),
      summary: expect.any(String),
      questions: expect.arrayContaining([
        { question: expect.any(String), answer: expect.any(String) },
      ]),
    });
  },
);
