export { HistoryScreen as default } from "@/modules/history/HistoryScreen";
