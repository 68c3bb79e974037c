export { TabNavigator as default } from "@/components/shell/tabNavigator";
