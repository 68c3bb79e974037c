import ListMusic from "lucide-react-native/icons/list-music";

import { TabScreen } from "@/components/shell/tabScreen";
import { AddButton } from "@/components/ui/addButton";
import { EmptyState } from "@/components/ui/emptyState";
import { QueryList } from "@/components/ui/queryList";
import { useSetList } from "@/hooks/useSets";
import { SetRow } from "./setRow";

export function SetList() {
  const sets = useSetList();
  const add = <AddButton href="/set" />;
  return (
    <TabScreen title="Sets" after={!!sets.data?.length && add}>
      <QueryList
        query={sets}
        renderItem={({ item }) => <SetRow set={item} />}
        empty={
          <EmptyState
            icon={ListMusic}
            title="No sets yet"
            hint="Put songs and breaks in order for a gig, then take the set on stage."
          >
            {add}
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
