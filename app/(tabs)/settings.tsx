export { SettingsView as default } from "@/components/settings/settingsView";
