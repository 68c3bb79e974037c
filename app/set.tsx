import { useLocalSearchParams } from "expo-router";

import { SetEditor } from "@/components/set/setEditor";
import { WithRecord } from "@/components/shell/withRecord";
import { useSetPlan } from "@/hooks/useSets";

export default function SetRoute() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const query = useSetPlan(id);
  if (!id) return <SetEditor saved={null} />;
  return (
    <WithRecord query={query} otherwise="/sets">
      {(set) => <SetEditor key={set.id} saved={set} />}
    </WithRecord>
  );
}
