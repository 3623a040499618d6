import { canReadEvent } from '../../../domain/calendar/permissions';
import type { CollectionName, Row } from '../../../domain/collections';
import type { Actor } from '../../../domain/core/mutation';
import type { Tables } from '../../../domain/core/tables';
import { MONEY_READ_RULES } from './moneyReadRules';
import { RECORD_READ_RULES } from './recordReadRules';

type ReadRule<Name extends CollectionName> = (
  row: Row<Name>,
  actor: Actor,
  tables: Tables,
) => boolean;

export type ReadRules = { [Name in CollectionName]?: ReadRule<Name> };

/** Stand-ins for the `select` policies. Everyone reads a collection that has no rule. */
const READ_RULES: ReadRules = {
  ...MONEY_READ_RULES,
  ...RECORD_READ_RULES,
  events: (event, actor) => canReadEvent(event, actor.personId),
  invites: (_invite, actor) => actor.role === 'owner',
  notifications: (notification, actor) => notification.recipientId === actor.personId,
};

export function canReadRow<Name extends CollectionName>(
  collection: Name,
  row: Row<Name>,
  actor: Actor,
  tables: Tables,
): boolean {
  const rule: ReadRule<Name> | undefined = READ_RULES[collection];
  return rule?.(row, actor, tables) ?? true;
}
