import { TabScreen } from "@/components/shell/tabScreen";

export default function SettingsRoute() {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
