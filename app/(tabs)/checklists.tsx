export { ChecklistsScreen as default } from "@/modules/checklists/ChecklistsScreen";
