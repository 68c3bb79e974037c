import { getPerformanceDetail, listPerformances } from "@/db/history";
import { usePagedQuery, useQuery } from "./useQuery";

export const usePerformanceList = (since: string | null = null) =>
  usePagedQuery(listPerformances, since);

export const usePerformanceDetail = (id: string) =>
  useQuery(getPerformanceDetail, id);
