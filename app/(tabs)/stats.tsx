export { StatsView as default } from "@/components/stats/statsView";
