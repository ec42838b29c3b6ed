export { DocumentsScreen as default } from "@/modules/documents/DocumentsScreen";
