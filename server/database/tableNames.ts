import { COLLECTION_NAMES, rowSchemas, type CollectionName } from '../../domain/collections';

interface TableDescription {
  tableName: string;
  fieldNames: string[];
  /** Selects the row's fields under their JSON names from the household in `$1`. */
  selectStatement: string;
}

export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function describeTable(collection: CollectionName): TableDescription {
  const tableName = toSnakeCase(collection);
  const fieldNames = Object.keys(rowSchemas[collection].shape);
  const columns = fieldNames.map(name => `"${toSnakeCase(name)}" as "${name}"`).join(', ');
  return {
    tableName,
    fieldNames,
    selectStatement: `select ${columns} from ${tableName} where household_id = $1`,
  };
}

export const TABLES = Object.fromEntries(
  COLLECTION_NAMES.map(name => [name, describeTable(name)]),
) as Record<CollectionName, TableDescription>;

/** Identifiers in statements come only from the row schemas, never from a request. */
export function quoteColumn(collection: CollectionName, fieldName: string): string {
  if (!TABLES[collection].fieldNames.includes(fieldName)) {
    throw new Error(`${collection} has no field named ${fieldName}`);
  }
  return `"${toSnakeCase(fieldName)}"`;
}
