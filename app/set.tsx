import { useLocalSearchParams } from "expo-router";

import { SetEditor } from "@/components/set/setEditor";
import { WithRecord } from "@/components/shell/withRecord";
import { useSetToEdit } from "@/hooks/useSets";

export default function SetRoute() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const query = useSetToEdit(id);
  if (!id) return <SetEditor opened={null} />;
  return (
    <WithRecord query={query} otherwise="/sets">
      {(opened) => <SetEditor key={opened.id} opened={opened} />}
    </WithRecord>
  );
}
