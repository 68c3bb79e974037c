import { router } from "expo-router";
import History from "lucide-react-native/icons/history";

import { TabScreen } from "@/components/shell/tabScreen";
import { Button } from "@/components/ui/button";
import { Card, CardButton } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/emptyState";
import { QueryList } from "@/components/ui/queryList";
import { Text } from "@/components/ui/text";
import { usePerformanceList } from "@/hooks/useHistory";
import type { PerformanceSummary } from "@/lib/records/history";
import { PerformanceLine } from "./performanceLine";
import { TotalsRow } from "./totalsRow";

export function HistoryList() {
  const performances = usePerformanceList();
  return (
    <TabScreen title="History">
      <QueryList
        query={performances}
        renderItem={({ item }) => <HistoryRow summary={item} />}
        empty={
          <EmptyState
            icon={History}
            title="No performances yet"
            hint="Every gig you time is kept here, just as it happened."
          >
            <Button
              label="Choose a set"
              onPress={() => router.navigate("/sets")}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

function HistoryRow({ summary }: { summary: PerformanceSummary }) {
  const params = { id: summary.id };
  return (
    <Card>
      <CardButton
        testID="history-row"
        onPress={() =>
          router.navigate({ pathname: "/history/performance", params })
        }
      >
        <Text variant="strong" numberOfLines={2}>
          {summary.setName}
        </Text>
        <PerformanceLine summary={summary} />
        <TotalsRow totals={summary} />
      </CardButton>
    </Card>
  );
}
