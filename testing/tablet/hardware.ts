/**
 * The state of the tablet that the fake native modules share. It is kept on the global object, since it must
 * outlive `jest.resetModules`, as a real tablet's storage outlives the app.
 */
export const tablet = (globalThis.fakeTablet ??= {});

export function resetTablet() {
	Object.assign(tablet, {
		/** By URI. */
		files: new Map(),
		folders: new Set(["file:///documents"]),
		keyValues: new Map(),
		keychain: new Map(),
		isFull: false,
		freeBytes: 10e9,
		/** The most bytes that the app has taken into memory at once, text aside. */
		largestRead: 0,
		/** Called with the name of each change to storage, and of each exchange with the server, before it happens. */
		beforeStep: () => {},
		networkListeners: new Set(),
		printed: [],
		cancelsPrinting: false,
	});
	tablet.app ??= { isAlive: true };
}

export const copyStorage = ({ files, folders, keyValues, keychain }) => ({
	files: new Map(files),
	folders: new Set(folders),
	keyValues: new Map(keyValues),
	keychain: new Map(keychain),
});

/** From now on, nothing that the running app does has any effect. */
export function killApp() {
	tablet.app.isAlive = false;
	tablet.app = { isAlive: true };
	tablet.networkListeners.clear();
}

/** For a fake module, which belongs to the run of the app that loaded it. */
export function stepsOfThisRun() {
	const { app } = tablet;
	return (name) => {
		if (app.isAlive) tablet.beforeStep(name);
		if (!app.isAlive) throw new Error("The app was killed");
	};
}

export const changeNetwork = (state) => tablet.networkListeners.forEach((listener) => listener(state));

export const storedFiles = (part) => [...tablet.files.keys()].filter((uri) => uri.includes(part));
