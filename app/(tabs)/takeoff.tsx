export { TakeoffScreen as default } from "@/modules/performance/takeoff/TakeoffScreen";
