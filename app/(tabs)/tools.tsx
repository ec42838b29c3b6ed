export { ToolsScreen as default } from "@/modules/tools/ToolsScreen";
