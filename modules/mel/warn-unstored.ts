import { toast } from "@/components/Toasts";
import { text } from "@/i18n";

const { title, detail } = text.mel.deferral.notStored;

export const warnUnstored = () => toast("danger", title, detail);
