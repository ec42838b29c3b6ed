export { AircraftSelectScreen as default } from "@/modules/aircraft/AircraftSelectScreen";
