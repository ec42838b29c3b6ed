import { common } from "./common";
import { fields } from "./fields";
import { frame } from "./frame";

/** Every word on screen, in English: the language of the flight deck. */
export const text = {
	common,
	fields,
	frame,
};
