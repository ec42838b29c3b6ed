import { cockpit } from "./cockpit";
import { common } from "./common";
import { fields } from "./fields";
import { frame } from "./frame";
import { sync } from "./sync";

/** Every word on screen, in English: the language of the flight deck. */
export const text = {
	cockpit,
	common,
	fields,
	frame,
	sync,
};
