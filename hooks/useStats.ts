import type { Sql } from "@/db/database";
import { getPeriodTotals, listPerformances } from "@/db/history";
import { lastDays } from "@/lib/stats";
import { usePagedQuery, useQuery } from "./useQuery";
import { useToday } from "./useToday";

const readTotals = (sql: Sql, days: number, todayMs: number) =>
  getPeriodTotals(sql, lastDays(days, todayMs));
const readPage = (sql: Sql, limit: number, days: number, todayMs: number) =>
  listPerformances(sql, limit, lastDays(days, todayMs));

export function useStats(days: number) {
  const todayMs = useToday();
  return {
    totals: useQuery(readTotals, days, todayMs),
    performances: usePagedQuery(readPage, days, todayMs),
  };
}
