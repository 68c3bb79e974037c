import { useState } from "react";
import ChartBar from "lucide-react-native/icons/chart-bar";

import { TabScreen } from "@/components/shell/tabScreen";
import { EmptyState } from "@/components/ui/emptyState";
import { QueryFailure } from "@/components/ui/failureNotice";
import { QueryList } from "@/components/ui/queryList";
import { Segmented } from "@/components/ui/segmented";
import { Column } from "@/components/ui/stack";
import { GUTTER } from "@/constants/theme";
import { useStats } from "@/hooks/useStats";
import { axisTicks, WINDOW_DAYS } from "@/lib/stats";
import { ChartHead, ChartRow } from "./chart";
import { StatsTotals } from "./statsTotals";

const WINDOWS = WINDOW_DAYS.map((days) => ({
  value: days,
  label: `${days} days`,
}));

export function StatsView() {
  const [days, setDays] = useState<number>(30);
  const { totals, performances } = useStats(days);
  const spanSec = axisTicks(totals.data?.longestSec ?? 0).at(-1) ?? 1;
  return (
    <TabScreen title="Stats">
      <Column style={{ paddingHorizontal: GUTTER, paddingBottom: 4 }}>
        <Segmented
          label="Window"
          options={WINDOWS}
          value={days}
          onChange={setDays}
        />
      </Column>
      <QueryFailure query={totals} />
      <QueryList
        query={performances}
        tabIndex={0}
        initialNumToRender={6}
        ListHeaderComponent={
          totals.data && (
            <Column gap={20}>
              <StatsTotals totals={totals.data} />
              <ChartHead longestSec={totals.data.longestSec} />
            </Column>
          )
        }
        renderItem={({ item }) => <ChartRow summary={item} spanSec={spanSec} />}
        empty={
          <EmptyState
            icon={ChartBar}
            title="No performances in this window."
            hint="Perform a set, or choose a longer window."
          />
        }
      />
    </TabScreen>
  );
}
