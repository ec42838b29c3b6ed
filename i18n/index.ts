import { cockpit } from "./cockpit";
import { common } from "./common";
import { diagram } from "./diagram";
import { fields } from "./fields";
import { frame } from "./frame";
import { sync } from "./sync";

/** Every word on screen, in English: the language of the flight deck. */
export const text = {
	cockpit,
	common,
	diagram,
	fields,
	frame,
	sync,
};
