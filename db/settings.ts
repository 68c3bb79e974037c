import type { Settings, Theme } from "@/lib/records/settings";
import type { Sql, SqlValue } from "./database";

export async function getSettings(sql: Sql): Promise<Settings> {
  const row = await sql.getFirstAsync<Record<keyof Settings, SqlValue>>(
    "SELECT * FROM settings",
    [],
  );
  if (!row) throw new Error("The settings row is missing.");
  return {
    theme: row.theme as Theme,
    keepAwake: row.keepAwake === 1,
    footPedal: row.footPedal === 1,
    diagnosticsOptIn: row.diagnosticsOptIn === 1,
    lastBackupAt: row.lastBackupAt as string | null,
  };
}

export async function saveSetting<Name extends keyof Settings>(
  sql: Sql,
  name: Name,
  value: Settings[Name],
) {
  await sql.runAsync(`UPDATE settings SET ${name} = ?`, [
    typeof value === "boolean" ? Number(value) : value,
  ]);
}
