import { aircraftSelect } from "./aircraft-select";
import { cockpit } from "./cockpit";
import { common } from "./common";
import { diagram } from "./diagram";
import { fields } from "./fields";
import { frame } from "./frame";
import { history } from "./history";
import { home } from "./home";
import { settings } from "./settings";
import { signIn } from "./sign-in";
import { sync } from "./sync";

/** Every word on screen, in English: the language of the flight deck. */
export const text = {
	aircraftSelect,
	cockpit,
	common,
	diagram,
	fields,
	frame,
	history,
	home,
	settings,
	signIn,
	sync,
};
