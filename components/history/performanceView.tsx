import { useState } from "react";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Pencil from "lucide-react-native/icons/pencil";

import { TabScreen } from "@/components/shell/tabScreen";
import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { DeleteButton } from "@/components/ui/deleteButton";
import { FailureNotice } from "@/components/ui/failureNotice";
import { List } from "@/components/ui/list";
import { Column } from "@/components/ui/stack";
import { Caption, Heading } from "@/components/ui/text";
import { useDeletePerformance } from "@/hooks/useHistory";
import type { PerformanceDetail } from "@/lib/records/history";
import { subjectOf } from "@/lib/review";
import { findSplits, type Split } from "@/lib/split";
import { CorrectionSheet } from "./correctionSheet";
import { CorrectionCard, EventLine } from "./detailRows";
import { EntryResult, SplitOffer } from "./entryResult";
import { PerformanceLine } from "./performanceLine";
import { SplitSheet } from "./splitSheet";
import { SummaryCard } from "./summaryCard";

const leave = () => router.dismissTo("/history");

export function PerformanceView({ detail }: { detail: PerformanceDetail }) {
  const { entries, events, corrections } = detail;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [split, setSplit] = useState<Split | null>(null);
  const splits = findSplits(entries);
  const remove = useDeletePerformance(detail.id);
  const played = entries.filter((entry) => entry.actualSec !== null);
  const titles = new Map(
    entries.map(({ position, title }) => [position, title]),
  );
  const heading = (title: string) => (
    <Heading key={title} style={{ paddingTop: 12 }}>
      {title}
    </Heading>
  );
  // Elements are cheap; the list mounts only those near the screen.
  const rows = [
    heading("Entries"),
    ...entries.map((entry) => <EntryResult key={entry.id} entry={entry} />),
    ...(corrections.length > 0 ? [heading("Corrections")] : []),
    ...corrections.map((correction) => (
      <CorrectionCard
        key={correction.id}
        correction={correction}
        title={entries.find(({ id }) => id === correction.perfEntryId)?.title}
      />
    )),
    heading("Event trail"),
    ...events.map((event) => (
      <EventLine
        key={event.id}
        event={event}
        title={titles.get(subjectOf(event, events) ?? -1)}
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
      after={
        <DeleteButton
          size="icon"
          confirmation={(close) => (
            <Confirmation
              title="Delete this performance?"
              message="Its entries, event trail and corrections will be deleted with it. This cannot be undone."
              verb="Delete"
              onConfirm={remove.run}
              onClose={close}
            />
          )}
        />
      }
    >
      <FailureNotice failure={remove.failure} />
      {split && <SplitSheet split={split} onClose={() => setSplit(null)} />}
      {isCorrecting && (
        <CorrectionSheet
          entries={played}
          onClose={() => setIsCorrecting(false)}
        />
      )}
      <List
        windowSize={21}
        data={rows.map((element) => ({ id: `${element.key}`, element }))}
        renderItem={({ item }) => item.element}
        ListHeaderComponent={
          <Column gap={8}>
            <PerformanceLine summary={detail} />
            <SummaryCard detail={detail} />
            {splits.map((each) => (
              <SplitOffer
                key={each.first.id}
                titles={`“${each.first.title}” and “${each.second.title}”`}
                onPress={() => setSplit(each)}
              />
            ))}
            <Button
              label="Add correction"
              icon={Pencil}
              variant="outline"
              disabled={played.length === 0}
              onPress={() => setIsCorrecting(true)}
            />
            {played.length === 0 && (
              <Caption>
                No entry was completed or skipped, so there is no time to
                correct.
              </Caption>
            )}
          </Column>
        }
      />
    </TabScreen>
  );
}
