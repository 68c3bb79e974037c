import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomTabBar, Tabs } from "expo-router/js-tabs";
import ChartBar from "lucide-react-native/icons/chart-bar";
import History from "lucide-react-native/icons/history";
import ListMusic from "lucide-react-native/icons/list-music";
import Music from "lucide-react-native/icons/music";
import Settings from "lucide-react-native/icons/settings";

import { BackToStage } from "@/components/stage/backToStage";
import { Page } from "@/components/ui/page";
import { FONTS } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useStageState } from "@/hooks/useStage";
import { screenLayout } from "./screenFrame";

const TABS = [
  { name: "index", title: "Songs", Icon: Music },
  { name: "sets", title: "Sets", Icon: ListMusic },
  { name: "history", title: "History", Icon: History },
  { name: "stats", title: "Stats", Icon: ChartBar },
  { name: "settings", title: "Settings", Icon: Settings },
];

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isAway = useStageState(({ live, isOnStage }) => !!live && !isOnStage);
  return (
    <Page edges={["top", "left", "right"]}>
      <Tabs
        screenLayout={screenLayout}
        safeAreaInsets={{ left: 0, right: 0 }}
        tabBar={(props) => (
          <View role="navigation">
            {isAway && <BackToStage />}
            <BottomTabBar {...props} />
          </View>
        )}
        screenOptions={{
          headerShown: false,
          popToTopOnBlur: true,
          tabBarHideOnKeyboard: process.env.EXPO_OS === "android",
          tabBarActiveTintColor: colors.link,
          tabBarInactiveTintColor: colors.onMuted,
          tabBarLabelPosition: "below-icon",
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: FONTS.strong,
            fontWeight: "normal",
            fontSize: 12,
            lineHeight: 16,
          },
          tabBarStyle: {
            height: 60 + bottom,
            backgroundColor: colors.card,
            borderColor: colors.border,
          },
        }}
      >
        {TABS.map(({ name, title, Icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ color }) => (
                <Icon size={28} color={String(color)} aria-hidden />
              ),
            }}
          />
        ))}
      </Tabs>
    </Page>
  );
}
