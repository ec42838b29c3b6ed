export { DocumentScreen as default } from "@/modules/documents/DocumentScreen";
