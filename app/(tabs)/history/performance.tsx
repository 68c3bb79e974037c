import { useLocalSearchParams } from "expo-router";

import { PerformanceView } from "@/components/history/performanceView";
import { WithRecord } from "@/components/shell/withRecord";
import { usePerformanceDetail } from "@/hooks/useHistory";

export default function PerformanceRoute() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  return (
    <WithRecord query={usePerformanceDetail(id)} otherwise="/history">
      {(detail) => <PerformanceView key={detail.id} detail={detail} />}
    </WithRecord>
  );
}
