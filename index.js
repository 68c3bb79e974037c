// First, for Fast Refresh on the web.
import "@expo/metro-runtime";
// Modules run on first use. These must be listening before that.
import "@/platform/announce";
import "@/platform/backButton";
import "@/platform/navigationBar";

import { registerRootComponent } from "expo";

import { App } from "@/components/shell/app";
import { launchEarly } from "@/hooks/useLaunch";

launchEarly();
registerRootComponent(App);
