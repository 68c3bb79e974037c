// SQLite itself keeps history immutable, so that no later bug can rewrite it.
// Released databases hold these triggers, so change them by a new migration.
// INSERT OR REPLACE fires no DELETE trigger, so inserts check for the old row.

export const refuse = (name: string, on: string, when = "TRUE") => `
CREATE TRIGGER ${name} BEFORE ${on} WHEN ${when}
BEGIN SELECT RAISE(ABORT, 'History is protected: ${name}'); END;`;

export const idExists = (table: string) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE id = NEW.id)`;

export const parentIs = (row: "OLD" | "NEW", condition = "TRUE") =>
  `EXISTS (SELECT 1 FROM performances
    WHERE id = ${row}.performanceId AND ${condition})`;

export const changes = (columns: string[]) =>
  columns.map((column) => `NEW.${column} IS NOT OLD.${column}`).join(" OR ");
