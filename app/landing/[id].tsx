export { SavedLanding as default } from "@/modules/performance/landing/SavedLanding";
