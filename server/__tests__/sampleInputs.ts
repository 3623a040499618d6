import { createId } from '../../domain/core/ids';
import { getCollectionPath } from '../http/routes/collectionRoutes';

const SAMPLE_VALUES = [
  '2027-01-12',
  '2027-01-12T03:00:00.000Z',
  '09:30',
  'FREQ=WEEKLY',
  'Australia/Perth',
  30,
  true,
  [],
  {},
];

/** Picks the row that a field such as `tripId`, or the `:id` of a path such as `/trips/:id`, names. */
function findSampleId(fieldName, path, rows, sampleIndex) {
  if (fieldName === 'id' && !path.includes(':id')) {
    return createId();
  }
  const noun = fieldName.replace(/Ids?$/, 's').toLowerCase();
  const collection = Object.keys(rows).find(name =>
    fieldName === 'id'
      ? path.startsWith(`${getCollectionPath(name)}/`)
      : name.toLowerCase().endsWith(noun),
  );
  const candidates = rows[collection ?? 'persons'];
  return candidates[sampleIndex % candidates.length]?.id ?? createId();
}

/** Builds an input in which every field is valid and names one of `rows`, where it can. */
export function buildSampleInput({ inputSchema, path }, rows, sampleIndex = 0) {
  const entries = Object.entries(inputSchema.shape).map(([fieldName, schema]) => {
    const id = findSampleId(fieldName, path, rows, sampleIndex);
    const enumValues = schema.options ?? schema.unwrap?.().options ?? [];
    return [
      fieldName,
      [...enumValues, id, [id], ...SAMPLE_VALUES].find(value => schema.safeParse(value).success),
    ];
  });
  return Object.fromEntries(entries);
}

/** Like `buildSampleInput`, without the optional fields. */
export function buildMinimalInput(route, rows, sampleIndex = 0) {
  const entries = Object.entries(buildSampleInput(route, rows, sampleIndex));
  return Object.fromEntries(
    entries.filter(
      ([fieldName]) => !route.inputSchema.shape[fieldName].safeParse(undefined).success,
    ),
  );
}
