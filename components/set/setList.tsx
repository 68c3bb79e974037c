import ListMusic from "lucide-react-native/icons/list-music";

import { TabScreen } from "@/components/shell/tabScreen";
import { AddButton } from "@/components/ui/addButton";
import { EmptyState } from "@/components/ui/emptyState";
import { QueryList } from "@/components/ui/queryList";
import { Column } from "@/components/ui/stack";
import { useSetDrafts, useSetList } from "@/hooks/useSets";
import { DraftRow } from "./draftRow";
import { SetRow } from "./setRow";

export function SetList() {
  const sets = useSetList();
  const drafts = useSetDrafts();
  const hasDrafts = !!drafts?.length;
  const add = <AddButton href="/set" />;
  return (
    <TabScreen title="Sets" after={(!!sets.data?.length || hasDrafts) && add}>
      <QueryList
        query={sets}
        ListHeaderComponent={
          hasDrafts ? (
            <Column gap={8}>
              {drafts.map((draft) => (
                <DraftRow key={draft.id} draft={draft} />
              ))}
            </Column>
          ) : null
        }
        renderItem={({ item }) => <SetRow set={item} />}
        empty={
          drafts?.length !== 0 ? null : (
            <EmptyState
              icon={ListMusic}
              title="No sets yet"
              hint="Put songs and breaks in order for a gig, then take the set on stage."
            >
              {add}
            </EmptyState>
          )
        }
      />
    </TabScreen>
  );
}
