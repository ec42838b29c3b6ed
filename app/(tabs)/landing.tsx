export { LandingScreen as default } from "@/modules/performance/landing/LandingScreen";
