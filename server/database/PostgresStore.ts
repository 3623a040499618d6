import type { CollectionName, Row } from '../../domain/collections';
import { omitUndefinedFields } from '../../domain/core/changedFields';
import { createNotFoundError } from '../../domain/core/errors';
import type { FieldCondition, RowChanges, RowFilter, Store } from '../../domain/core/store';
import type { Connection } from './Connection';
import { quoteColumn, TABLES, toSnakeCase } from './tableNames';

function toColumnValues(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [toSnakeCase(name), value]),
  );
}

/** Appends the condition's parameters to `values` and returns its SQL predicates. */
function buildPredicates(column: string, condition: FieldCondition, values: unknown[]): string[] {
  const addParameter = (value: unknown): string => `$${values.push(value)}`;
  if (condition === null) {
    return [`${column} is null`];
  }
  if (typeof condition !== 'object') {
    return [`${column} = ${addParameter(condition)}`];
  }
  const predicates: string[] = [];
  if (condition.gte !== undefined) {
    predicates.push(`${column} >= ${addParameter(condition.gte)}`);
  }
  if (condition.lte !== undefined) {
    predicates.push(`${column} <= ${addParameter(condition.lte)}`);
  }
  if (condition.in !== undefined) {
    predicates.push(`${column} = any(${addParameter(condition.in)})`);
  }
  return predicates;
}

/** A `Store` for one household, inside the transaction of `connection`. */
export class PostgresStore implements Store {
  hasWritten = false;
  private readonly connection: Connection;
  private readonly householdId: string;

  constructor(connection: Connection, householdId: string) {
    this.connection = connection;
    this.householdId = householdId;
  }

  async getRow<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<Row<Name> | null> {
    const statement = `${TABLES[collection].selectStatement} and id = $2`;
    const { rows } = await this.connection.query<Row<Name>>(statement, [this.householdId, id]);
    return rows[0] ?? null;
  }

  async listRows<Name extends CollectionName>(
    collection: Name,
    filter: RowFilter<Name> = {},
  ): Promise<Row<Name>[]> {
    const values: unknown[] = [this.householdId];
    const conditions = Object.entries(filter) as [string, FieldCondition][];
    const predicates = conditions.flatMap(([fieldName, condition]) =>
      buildPredicates(quoteColumn(collection, fieldName), condition, values),
    );
    const statement = [TABLES[collection].selectStatement, ...predicates].join(' and ');
    return (await this.connection.query<Row<Name>>(statement, values)).rows;
  }

  async insertRows<Name extends CollectionName>(
    collection: Name,
    rows: Row<Name>[],
  ): Promise<void> {
    if (rows.length === 0) {
      return;
    }
    const { tableName, fieldNames } = TABLES[collection];
    const columns = fieldNames.map(name => quoteColumn(collection, name)).join(', ');
    await this.executeWrite(
      `insert into ${tableName} (${columns})
       select ${columns} from jsonb_populate_recordset(null::${tableName}, $1)`,
      [JSON.stringify(rows.map(toColumnValues))],
    );
  }

  async updateRow<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: RowChanges<Name>,
  ): Promise<void> {
    const fieldNames = Object.keys(omitUndefinedFields(changes));
    if (fieldNames.length === 0) {
      return;
    }
    const { tableName } = TABLES[collection];
    const columns = fieldNames.map(name => quoteColumn(collection, name)).join(', ');
    const rowCount = await this.executeWrite(
      `update ${tableName}
       set (${columns}) = (select ${columns} from jsonb_populate_record(null::${tableName}, $3))
       where household_id = $1 and id = $2`,
      [this.householdId, id, JSON.stringify(toColumnValues(changes))],
    );
    // Row-level security hides a row from a write without an error.
    if (rowCount === 0) {
      throw createNotFoundError(collection, id);
    }
  }

  async deleteRows(collection: CollectionName, ids: string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    const rowCount = await this.executeWrite(
      `delete from ${TABLES[collection].tableName} where household_id = $1 and id = any($2)`,
      [this.householdId, ids],
    );
    if (rowCount !== ids.length) {
      throw createNotFoundError(collection, ids.join(' or '));
    }
  }

  private async executeWrite(statement: string, values: unknown[]): Promise<number | null> {
    this.hasWritten = true;
    return (await this.connection.query(statement, values)).rowCount;
  }
}
