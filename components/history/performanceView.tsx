import { FlatList } from "react-native";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";

import { TabScreen } from "@/components/shell/tabScreen";
import { Button } from "@/components/ui/button";
import { LIST_PROPS } from "@/components/ui/scroll";
import { Column } from "@/components/ui/stack";
import { Caption, Heading, Text } from "@/components/ui/text";
import { formatDuration } from "@/lib/format";
import type { PerformanceDetail } from "@/lib/records/history";
import { EntryResult, EventLine } from "./detailRows";
import { PerformanceLine } from "./performanceLine";
import { TotalsRow } from "./totalsRow";

const leave = () => router.dismissTo("/history");

export function PerformanceView({ detail }: { detail: PerformanceDetail }) {
  const { entries, events } = detail;
  const heading = (title: string) => (
    <Heading key={title} style={{ paddingTop: 12 }}>
      {title}
    </Heading>
  );
  // Elements are cheap; the list mounts only those near the screen.
  const rows = [
    heading("Entries"),
    ...entries.map((entry) => <EntryResult key={entry.id} entry={entry} />),
    heading("Event trail"),
    ...events.map((event) => (
      <EventLine
        key={event.id}
        event={event}
        title={entries[event.entryPosition ?? -1]?.title}
      />
    )),
  ];

  return (
    <TabScreen
      title={detail.setName}
      before={
        <Button
          label="Back"
          icon={ChevronLeft}
          variant="link"
          size="icon"
          onPress={leave}
        />
      }
    >
      <FlatList
        {...LIST_PROPS}
        windowSize={21}
        data={rows}
        renderItem={({ item }) => item}
        ListHeaderComponent={
          <Column gap={8}>
            <PerformanceLine summary={detail} />
            <TotalsRow totals={detail} />
            <Caption>
              Time paused{" "}
              <Text variant="mono">{formatDuration(detail.pausedSec)}</Text>
            </Caption>
          </Column>
        }
      />
    </TabScreen>
  );
}
