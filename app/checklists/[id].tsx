export { ChecklistScreen as default } from "@/modules/checklists/ChecklistScreen";
