import { useLocalSearchParams } from "expo-router";

import { SetEditor } from "@/components/set/setEditor";
import { WithRecord } from "@/components/shell/withRecord";
import { useSetPlan } from "@/hooks/useSets";

export default function SetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord query={useSetPlan(id)} otherwise="/sets">
      {(set) => <SetEditor key={set.id} saved={set} />}
    </WithRecord>
  );
}
