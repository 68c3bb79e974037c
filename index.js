// First, for Fast Refresh on the web.
import "@expo/metro-runtime";
// Modules run on first use. These must be listening before that.
import "@/platform/announce";
import "@/platform/backButton";
import "@/platform/navigationBar";
// The restore prompt's, so that they run while the database opens.
import "@/components/stage/countdown";
import "@/components/stage/currentEntry";
import "@/components/stage/restorePrompt";
import "@/components/stage/stage";
import "@/components/stage/stageFrame";
import "@/components/stage/stageSurface";
import "@/components/stage/stageText";
import "@/components/ui/button";
import "@/components/ui/portal";
import "@/components/ui/pressable";
import "@/components/ui/text";

import { registerRootComponent } from "expo";

import { App } from "@/components/shell/app";
import { launchEarly } from "@/hooks/useLaunch";

launchEarly();
registerRootComponent(App);
