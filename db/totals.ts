// Each ended performance's totals are kept, so that Stats reads one row a gig.
// They only save time: where a row is missing, the entries are summed instead.
import type { Sql } from "./connection";

const TOTALS_OF = {
  plannedSec: "plannedSec",
  actualSec: "effectiveSec",
  skippedCount: "outcome = 'skipped'",
};

const overPlayedEntries = (value: string) => `
  (SELECT coalesce(sum(${value}), 0) FROM effectiveEntries
   WHERE performanceId = performances.id AND outcome <> 'not_reached')`;

const keepTotals = (condition: string) => `
  INSERT OR REPLACE INTO performanceTotals
  SELECT id, ${Object.values(TOTALS_OF).map(overPlayedEntries).join()}
  FROM performances WHERE ${condition} AND status <> 'running'`;

const trigger = (name: string, after: string, performanceId: string) => `
CREATE TEMP TRIGGER IF NOT EXISTS ${name} AFTER ${after}
BEGIN ${keepTotals(`id = ${performanceId}`)}; END;`;

const keptOrSummed = ([column, value]: [string, string]) =>
  `coalesce(kept.${column}, ${overPlayedEntries(value)}) AS ${column}`;

/** Temporary, like the views that they read. */
export const TOTALS = `
CREATE TEMP VIEW IF NOT EXISTS performanceSummaries AS
SELECT id, setName, startedAt, status, targetSec, offStageAt,
  (SELECT count(*) FROM corrections WHERE performanceId = performances.id)
    AS correctionCount,
  ${Object.entries(TOTALS_OF).map(keptOrSummed).join()}
FROM performances
LEFT JOIN performanceTotals AS kept ON kept.performanceId = id
WHERE status <> 'running';

${trigger("totalsOnRestore", "INSERT ON main.performances", "NEW.id")}
${trigger("totalsOnEnd", "UPDATE ON main.performances", "NEW.id")}
${trigger("totalsOnCorrection", "INSERT ON main.corrections", "NEW.performanceId")}
`;

export const rebuildTotals = (sql: Sql) => sql.execAsync(keepTotals("TRUE"));
