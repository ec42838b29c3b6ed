export { AppRoot as default } from "@/modules/frame/AppRoot";
export { CrashScreen as ErrorBoundary } from "@/modules/frame/CrashScreen";

// A link straight to a detail screen still has Home under it.
export const unstable_settings = { anchor: "(tabs)" };
