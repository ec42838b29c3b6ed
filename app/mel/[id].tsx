export { MelItemScreen as default } from "@/modules/mel/MelItemScreen";
