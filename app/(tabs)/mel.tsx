export { MelScreen as default } from "@/modules/mel/MelScreen";
