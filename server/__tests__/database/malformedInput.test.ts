import fc from 'fast-check';
import { z } from 'zod';
import { seedDemoHousehold } from '../../../dev/demo/seedDemoHousehold';
import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, signIn } from '../../../dev/harness/households';
import { createHouseholdInputSchema, verifyCodeInputSchema } from '../../../domain/accounts/inputs';
import { idSchema } from '../../../domain/core/fields';
import { mutations } from '../../../domain/mutations';
import { createRoutes } from '../../http/routes';
import { buildMinimalInput, buildSampleInput } from '../sampleInputs';

const MALFORMED_VALUES = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 10_000_001, 1e308, [], {}, [null], [{}], [[]]],
  ...['', ' ', 'a\0b', '\ud83d', '🐕'.repeat(120), 'x'.repeat(10_001), "'); --", '__proto__'],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '24:00'],
  ...['1900-01-01T00:00:00+14:00', '2199-12-31T23:59:59-12:00', '2027-01-11T25:00:00Z'],
  ...['FREQ=SECONDLY', '00000000-0000-0000-0000-000000000000'],
];

// The fields of the routes that are not mutations.
const OTHER_ROUTE_SCHEMA = z.object({
  ...createHouseholdInputSchema.shape,
  ...verifyCodeInputSchema.shape,
  id: idSchema,
  attachmentId: idSchema,
  personId: idSchema.optional(),
  successorId: idSchema,
  receipt: z.string(),
  cursor: z.string(),
  waitSeconds: z.never().optional(),
});

const ROUTES = createRoutes({ storage: {} }, new AbortController().signal).map(
  ({ method, path }) => ({
    method,
    path,
    inputSchema:
      Object.values(mutations).find(
        mutation => mutation.method === method && mutation.path === path,
      )?.inputSchema ?? OTHER_ROUTE_SCHEMA,
  }),
);

const server = setUpTestServer();
let demoOwner, otherOwner, rows;

beforeAll(async () => {
  await seedDemoHousehold(server);
  demoOwner = await signIn(server, 'sam@example.com');
  otherOwner = await createOwner(server);
  ({ rows } = await demoOwner.sync());
});

async function sendInput(client, { method, path }, input, body = JSON.stringify(input)) {
  const encodeValue = value => encodeURIComponent(String(value).slice(0, 200).toWellFormed());
  const url = path.replace(/:(\w+)/g, (_segment, fieldName) => encodeValue(input[fieldName]));
  const request =
    method === 'GET'
      ? client.fetchResponse(
          method,
          `${url}?cursor=${encodeValue(input.cursor)}&waitSeconds=${encodeValue(input.waitSeconds ?? 0)}`,
        )
      : client.fetchResponse(method, url, body);
  return request.then(
    response => response.arrayBuffer().then(() => response),
    error => error,
  );
}

// Deletions run last, so that the other routes receive ids of existing rows.
const ORDERED_ROUTES = [...ROUTES].sort(
  (left, right) => (left.method === 'DELETE') - (right.method === 'DELETE'),
);

it.each(ORDERED_ROUTES)(
  '$method $path never answers malformed or boundary input with a 5xx',
  async route => {
    // A route that is not a mutation can end the caller's session or household.
    const client =
      route.inputSchema === OTHER_ROUTE_SCHEMA && route.method !== 'GET'
        ? await createOwner(server)
        : demoOwner;
    const fieldNames = Object.keys(route.inputSchema.shape);
    const valueArbitrary = fc.constantFrom(...MALFORMED_VALUES, otherOwner.personId, [
      otherOwner.personId,
    ]);
    const property = fc.asyncProperty(
      fc.nat(50),
      fc.subarray(fieldNames),
      fc.constantFrom('id', ...fieldNames),
      valueArbitrary,
      async (sampleIndex, validNames, malformedName, value) => {
        const sample = buildSampleInput(route, rows, sampleIndex);
        const validFields = Object.fromEntries(validNames.map(name => [name, sample[name]]));
        const input = {
          ...buildMinimalInput(route, rows, sampleIndex),
          ...validFields,
          [malformedName]: value,
        };
        expect((await sendInput(client, route, input)).status).toBeLessThan(500);
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: route.method === 'GET' ? 8 : 8 * Math.max(1, fieldNames.length),
      endOnFailure: true,
    });
  },
);

it.each(['{', '[]', 'null', '"text"', Buffer.from([0x7b, 0xff, 0x7d])])(
  'returns 400 for the body %s',
  async body => {
    expect(
      await sendInput(demoOwner, { method: 'POST', path: '/buy-items' }, {}, body),
    ).toMatchObject({ status: 400, code: 'invalid_input' });
  },
);
