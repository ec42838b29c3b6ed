import { admin } from "./admin";
import { aircraftSelect } from "./aircraft-select";
import { checklists } from "./checklists";
import { cockpit } from "./cockpit";
import { common } from "./common";
import { diagram } from "./diagram";
import { documents } from "./documents";
import { fields } from "./fields";
import { frame } from "./frame";
import { history } from "./history";
import { home } from "./home";
import { landing } from "./landing";
import { mel } from "./mel";
import { performance } from "./performance";
import { results } from "./results";
import { review } from "./review";
import { settings } from "./settings";
import { signIn } from "./sign-in";
import { sync } from "./sync";
import { takeoff } from "./takeoff";
import { tools } from "./tools";
import { weightBalance } from "./weight-balance";

/** Every word on screen, in English: the language of the flight deck. */
export const text = {
	admin,
	aircraftSelect,
	checklists,
	cockpit,
	common,
	diagram,
	documents,
	fields,
	frame,
	history,
	home,
	landing,
	mel,
	performance,
	results,
	review,
	settings,
	signIn,
	sync,
	takeoff,
	tools,
	weightBalance,
};
