export { HistoryList as default } from "@/components/history/historyList";
