import {
  addCorrection,
  deletePerformance,
  getPerformanceDetail,
  listPerformances,
} from "@/db/history";
import { correctionForm } from "@/lib/input/correctionForm";
import type { PerformanceSummary } from "@/lib/records/history";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { useForm } from "./useForm";
import { usePagedQuery, useQuery } from "./useQuery";
import { useServices } from "./useServices";

export const usePerformanceList = () =>
  usePagedQuery<[], PerformanceSummary>(listPerformances);

export const usePerformanceDetail = (id: string) =>
  useQuery(getPerformanceDetail, id);

export function useDeletePerformance(id: string) {
  const { database } = useServices();
  return useAction("The performance could not be deleted.", () =>
    database.write((sql) => deletePerformance(sql, id)),
  );
}

export function useCorrectionEditor(onSaved: () => void) {
  const { database } = useServices();
  const form = useForm(correctionForm, { newSec: "", reason: "" });
  const save = useAction(
    "The correction could not be saved.",
    async (perfEntryId: string) => {
      const fields = form.submit();
      if (!fields) return;
      const correction = { ...fields, id: newId(), perfEntryId };
      await database.write((sql) =>
        addCorrection(sql, correction, clock.read().wallMs),
      );
      onSaved();
    },
  );
  return { form, save };
}
