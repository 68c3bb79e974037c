import {
  addCorrection,
  deletePerformance,
  getPerformanceDetail,
  listPerformances,
} from "@/db/history";
import { formatDuration } from "@/lib/format";
import { correctionForm, splitForm } from "@/lib/input/correctionForm";
import type { PerformanceSummary } from "@/lib/records/history";
import type { Correction } from "@/lib/records/performance";
import { SPLIT_REASON, type Split } from "@/lib/split";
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

type NewCorrection = Pick<Correction, "perfEntryId" | "newSec" | "reason">;

/** Appends in one transaction whatever `submit` gives, unless that is null. */
function useCorrections<Args extends unknown[]>(
  submit: (...args: Args) => NewCorrection[] | null,
  onSaved: () => void,
) {
  const { database } = useServices();
  return useAction(
    "The correction could not be saved.",
    async (...args: Args) => {
      const corrections = submit(...args);
      if (!corrections) return;
      await database.write(async (sql) => {
        for (const fields of corrections) {
          await addCorrection(
            sql,
            { ...fields, id: newId() },
            clock.read().wallMs,
          );
        }
      });
      onSaved();
    },
  );
}

export function useCorrectionEditor(onSaved: () => void) {
  const form = useForm(correctionForm, { newSec: "", reason: "" });
  const save = useCorrections((perfEntryId: string) => {
    const fields = form.submit();
    return fields && [{ ...fields, perfEntryId }];
  }, onSaved);
  return { form, save };
}

export function useSplitEditor(split: Split, onSaved: () => void) {
  const restAfter = (sec: number) => formatDuration(split.totalSec - sec);
  const form = useForm(splitForm, {
    firstSec: formatDuration(split.firstSec),
    secondSec: restAfter(split.firstSec),
    reason: SPLIT_REASON,
  });
  const save = useCorrections(() => {
    const values = form.submit();
    if (!values) return null;
    const { firstSec, secondSec, reason } = values;
    return [
      { perfEntryId: split.first.id, newSec: firstSec, reason },
      { perfEntryId: split.second.id, newSec: secondSec, reason },
    ];
  }, onSaved);

  const [first, second] = [form.field("firstSec"), form.field("secondSec")];
  /** The second takes what the first leaves, and can then be changed too. */
  function changeFirst(typed: string) {
    first.onChangeText(typed);
    const sec = splitForm.shape.firstSec.safeParse(typed).data;
    if (sec !== undefined && sec <= split.totalSec)
      second.onChangeText(restAfter(sec));
  }
  return {
    fields: {
      first: { ...first, onChangeText: changeFirst },
      second,
      reason: form.field("reason"),
    },
    save,
  };
}
