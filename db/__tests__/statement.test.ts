import Sqlite from "better-sqlite3";

import { statement } from "@/db/statement";

test.each([
  "Don't",
  "'); DROP TABLE songs; --",
  "a\\'b",
  "?",
  "",
  1.5,
  -2,
  null,
])("%j stays a value", (value) => {
  const select = new Sqlite(":memory:").prepare(statement`SELECT ${value}`);
  expect(select.pluck().get()).toBe(value);
});
