export { SavedTakeoff as default } from "@/modules/performance/takeoff/SavedTakeoff";
