import { setImmediate as endOfTask } from "node:timers/promises";
import vm from "node:vm";

import type { Yoga } from "yoga-layout/load";

import { Clock } from "./clock";
import { Disk } from "./disk";
import { type Display, DISPLAYS, PIXELS_PER_POINT, type Platform } from "./display";
import { connectFabric } from "./fabric";
import { fatalProps } from "./fatal-props";
import { expoRuntime, reactNativeModules } from "./native-modules";
import { Network } from "./network";
import { ROOT_TAG, Screen } from "./screen";

/** Long enough for a button to spring back, and for what follows a keystroke to be drawn. */
const MOMENT_MS = 300;

const WARNING_LEVEL = 2;

/** Runs a bundle in a JavaScript context of its own, and plays the native side to it. */
export class Tablet {
	disk = new Disk();
	network: Network;
	screen: Screen;
	clock: Clock;
	/** What the app has asked of the system. */
	system = { appScheme: "unspecified", wakeLocks: new Set(), printed: [] };
	/** Exceptions, logged errors and warnings, and props that would crash a device. */
	faults = new Set<string>();
	/** The time spent in the app's JavaScript, since someone cleared it. */
	scriptMs = 0;
	#app;

	constructor(
		readonly platform: Platform,
		readonly bundle: vm.Script,
		readonly yoga: Yoga,
		serverUrl?: string,
	) {
		this.network = new Network(serverUrl);
	}

	get colorScheme() {
		return this.system.appScheme === "unspecified" ? this.screen.display.scheme : this.system.appScheme;
	}

	get dimensions() {
		const { width, height, fontScale } = this.screen.display;
		const window = { width, height, fontScale, scale: PIXELS_PER_POINT };
		return { window, screen: window };
	}

	emit = (event: string, payload: unknown) => this.#app.__rctDeviceEventEmitter.emit(event, payload);

	/** Starts the app afresh, with what is on the disk. */
	async launch() {
		this.clock = new Clock();
		this.screen = new Screen(this.yoga, this.platform, DISPLAYS.landscape);
		this.screen.onProps = ({ node }) => fatalProps(node).forEach((fault) => this.faults.add(fault));
		this.#app = vm.createContext(vm.constants.DONT_CONTEXTIFY);
		Object.assign(this.#app, this.#globals());
		await this.act(() => {
			this.bundle.runInContext(this.#app);
			this.#app.RN$AppRegistry.runApplication("main", { rootTag: ROOT_TAG, initialProps: {}, fabric: true });
		});
	}

	/** Turns the tablet, or changes the system's text size and theme. */
	setDisplay(display: Display) {
		this.screen.setDisplay(display);
		return this.act(() => {
			this.emit("didUpdateDimensions", this.dimensions);
			this.emit("appearanceChanged", { colorScheme: this.colorScheme });
		});
	}

	/** Does something to the app, and lets it finish what follows. */
	async act(action: () => void, ms = MOMENT_MS) {
		await this.#runTask(action);
		await this.wait(ms);
	}

	/** Lets time pass. The clock stands still while a request is under way. */
	async wait(ms: number) {
		const deadline = this.clock.now + ms;
		for (;;) {
			const layoutEvents = this.screen.takeLayoutEvents();
			if (layoutEvents.length > 0) await this.#runTask(() => layoutEvents.forEach((send) => send()));
			else if (this.network.pending.size > 0) await Promise.race(this.network.pending).then(endOfTask);
			else {
				const timer = this.clock.advance(deadline);
				if (!timer) return;
				await this.#runTask(timer);
			}
		}
	}

	async #runTask(task: () => void) {
		const start = performance.now();
		try {
			task();
		} catch (error) {
			this.#report(error);
		}
		// React renders in a microtask.
		await endOfTask();
		this.scriptMs += performance.now() - start;
	}

	#report = (error) => !!this.faults.add(String(error?.stack ?? error).slice(0, 1500));

	#globals() {
		const { uiManager, dom } = connectFabric(this.screen);
		return {
			...this.clock.globals,
			TextEncoder,
			// Its promises are the engine's own, so the test runner hears of a rejection that nothing handles.
			HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
			RN$Bridgeless: true,
			RN$handleException: this.#report,
			RN$registerCallableModule() {},
			RN$LegacyInterop_UIManager_getConstants: () => ({}),
			RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
			__nativeComponentRegistry__hasComponent: () => true,
			nativeLoggingHook: (message: string, level: number) => level >= WARNING_LEVEL && this.#report(message),
			nativePerformanceNow: () => performance.now(),
			nativeFabricUIManager: uiManager,
			nativeModuleProxy: reactNativeModules(this, dom),
			expo: expoRuntime(this),
		};
	}
}
