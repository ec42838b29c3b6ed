export { ModuleTabs as default } from "@/modules/frame/ModuleTabs";
