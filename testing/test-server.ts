import { randomUUID } from "node:crypto";

import { API_ERROR_STATUS } from "@/contract/api-error";
import { buildSampleDatabase } from "@/sample/aircraft";
import { buildSampleAirports } from "@/sample/airports";
import { buildSampleChecklists } from "@/sample/library/checklists";
import { LOADING_MANUAL } from "@/sample/library/markdown-manuals";
import { buildSampleMel } from "@/sample/library/mel";

import { callServer } from "./server/thread";

export { SAMPLE_PASSWORD as PASSWORD } from "@/sample/accounts";

export const refusal = (code, message = code) => ({ status: API_ERROR_STATUS[code], body: { code, message } });

let sampleFiles;

/** Generating the aircraft is slow, so it is done once. Copy before changing. */
export const sample = () =>
	(sampleFiles ??= {
		database: buildSampleDatabase(),
		airports: buildSampleAirports(),
		mel: buildSampleMel(),
		checklists: buildSampleChecklists(),
	});

function readReply({ status, headers, bytes }) {
	const content = Buffer.from(bytes);
	if (content.length === 0) return { status, headers };
	return { status, headers, body: headers["content-type"].includes("json") ? JSON.parse(`${content}`) : content };
}

/** A copy of the server's state, which a test must not take for the thing itself. */
const frozen = (rows) => Object.freeze(rows.map(Object.freeze));

/**
 * The real server, for tests of the app: operator DEMO, with one fleet and the users pilot, copilot, dispatcher and
 * admin. Its clock follows the test's. Every method but `answer` has had its effect when it returns.
 */
export class TestServer {
	id = randomUUID();
	isReachable = true;
	/** Answers a request in the server's place, unless it gives `undefined`. */
	intercept = () => undefined;
	clockOffsetMs = 0;
	/** As `GET /package`. */
	requests = [];

	constructor({ units = "metric" } = {}) {
		callServer("open", [this.id, units]);
		Object.assign(this, this.run("facts"));
	}

	/** One of the functions of `server/airline.ts`. */
	run(name, ...args) {
		return callServer("run", [this.id, name, ...args], Date.now() + this.clockOffsetMs);
	}

	/** By username. */
	get users() {
		return Object.fromEntries(frozen(this.run("users")).map((user) => [user.username, user]));
	}

	get aircraft() {
		return frozen(this.run("aircraft"));
	}

	get files() {
		return frozen(this.run("files"));
	}

	openDeferrals = () => this.run("openDeferrals");
	rows = (table) => this.run("rows", table);
	backUp = () => this.run("backUp");
	restore = (backUp) => this.run("restore", backUp);
	changeUser = (username, change) => this.run("changeUser", this.users[username].id, change);
	editAircraft = (change, index = 0) => this.run("update", "aircraft", this.aircraft[index].id, change);
	/** Raw reports, as `{ metars, tafs, notams }`. */
	postWeather = (feed) => this.run("postWeather", feed);

	withdraw(kind) {
		for (const { id } of this.files.filter((file) => file.kind === kind)) {
			this.run("update", "packages", id, { currentVersion: null });
		}
	}

	/** Skips validation, so that a test can publish anything. A file of the same kind and title becomes its next version. */
	publish(details, content) {
		const penaltyIndex = {
			codes: Object.keys(content.penalties ?? {}),
			items: content.items?.map((item) => [item.number, item.perfPenalty ?? null]),
		};
		const edition = { identity: [details.title], details: { version: "1", ...details }, penaltyIndex };
		return this.run("publish", edition, Buffer.from(typeof content === "string" ? content : JSON.stringify(content)));
	}

	publishDatabase(change = {}) {
		const database = { ...sample().database, ...change };
		const { typeCode, version, title, forFlight } = database;
		return this.publish({ kind: "database", typeCode, version, title, forFlight }, database);
	}

	publishMel(version = "1", items = sample().mel.items) {
		const { typeCode } = sample().mel;
		return this.publish({ kind: "mel", typeCode, title: "MEL", version }, { ...sample().mel, items });
	}

	publishDocument(title, text, version = "1", format = "md") {
		return this.publish({ kind: "document", manual: "Operations", title, version, format }, text);
	}

	publishSample(databaseChange = {}) {
		const { typeCode } = sample().database;
		const perfDbId = this.publishDatabase(databaseChange).id;
		this.publishMel();
		this.publish({ kind: "airports", title: "Airports" }, sample().airports);
		this.publish({ kind: "checklists", title: "Checklists", typeCode }, sample().checklists);
		this.publishDocument("Loading manual", LOADING_MANUAL);
		const common = { typeCode, perfDbId, engine: "", notes: "" };
		this.run("addAircraft", { ...common, registration: "G-TRNA", dow: 42_600, doi: 48 });
		this.run("addAircraft", { ...common, registration: "G-TRNB", dow: 42_850, doi: 49 });
		return this;
	}

	/** Makes a request as this user would from elsewhere, and gives the reply's body. Throws if it is refused. */
	call(username, method, path, body = undefined) {
		const reply = readReply(this.run("answerFor", username, { method, path, body }));
		if (reply.status >= 400) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
		return reply.body;
	}

	defer(request) {
		const defaults = { aircraftId: this.aircraft[0].id, enteredAt: new Date().toISOString(), expiresAt: "2099-01-01" };
		return this.call("dispatcher", "POST", "/deferrals", { id: randomUUID(), ...defaults, ...request });
	}

	clear = ({ id }) => this.call("dispatcher", "POST", `/deferrals/${id}/clear`);

	share(record, to = this.users.pilot.id) {
		this.call("dispatcher", "POST", `/calculations/${record.id}/share`, { record, recipientIds: [to] });
	}

	/** The server's own answer to a request. */
	route = (request) => readReply(this.run("answer", request));

	async answer(request) {
		this.requests.push(`${request.method} ${request.path}`);
		const response = (await this.intercept(request)) ?? this.route(request);
		const date = new Date(Date.now() + this.clockOffsetMs).toUTCString();
		return { status: 200, ...response, headers: { ...response.headers, date } };
	}
}
