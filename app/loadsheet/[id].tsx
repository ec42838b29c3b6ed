export { SavedSheetScreen as default } from "@/modules/weight-balance/SavedSheetScreen";
