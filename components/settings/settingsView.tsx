import { TabScreen } from "@/components/shell/tabScreen";
import { Scroll } from "@/components/ui/scroll";
import { Caption } from "@/components/ui/text";
import { useSetting } from "@/hooks/useSetting";
import { APP_INFO } from "@/platform/appInfo";
import { BackupSection } from "./backupSection";
import { ExportSection } from "./exportSection";
import { FeedbackSection } from "./feedbackSection";
import { OfflineSection } from "./offlineSection";
import { PedalSetting } from "./pedalSetting";
import { Section } from "./section";
import { SetAsideFiles } from "./setAsideFiles";
import { SettingSwitch } from "./settingSwitch";
import { ThemeSetting } from "./themeSetting";

export function SettingsView() {
  const keepAwake = useSetting("keepAwake");
  return (
    <TabScreen title="Settings">
      <Scroll>
        <Section title="Stage">
          <SettingSwitch
            label="Keep screen awake"
            hint="For as long as a performance is open."
            {...keepAwake}
          />
          <PedalSetting />
        </Section>
        <ThemeSetting />
        <BackupSection />
        <SetAsideFiles />
        <ExportSection />
        <OfflineSection />
        <FeedbackSection />
        <Caption testID="app-version">
          Setlist Timer {APP_INFO.appVersion}
        </Caption>
      </Scroll>
    </TabScreen>
  );
}
