import type { Sql } from "@/db/database";
import { getPeriodTotals, listPerformances } from "@/db/history";
import { lastDays } from "@/lib/stats";
import { clock } from "@/platform/clock";
import { usePagedQuery, useQuery } from "./useQuery";

const period = (days: number) => lastDays(days, clock.read().wallMs);

const readTotals = (sql: Sql, days: number) =>
  getPeriodTotals(sql, period(days));
const readPerformances = (sql: Sql, limit: number, days: number) =>
  listPerformances(sql, limit, period(days));

export function useStats(days: number) {
  return {
    totals: useQuery(readTotals, days),
    performances: usePagedQuery(readPerformances, days),
  };
}
