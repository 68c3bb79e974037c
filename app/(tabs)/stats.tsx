import { TabScreen } from "@/components/shell/tabScreen";

export default function StatsRoute() {
  return <TabScreen title="Stats">{null}</TabScreen>;
}
