import type { ColumnDefinitionBuilder } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = (column) => column.notNull();
export const primary: Column = (column) => column.notNull().primaryKey();

export function refersTo(target: string): Column {
  return (column) => column.notNull().references(target);
}
