export { AdminScreen as default } from "@/modules/admin/AdminScreen";
