export { NotFoundScreen as default } from "@/modules/frame/NotFoundScreen";
