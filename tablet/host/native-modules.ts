import { createHash, randomUUID } from "node:crypto";

import { expo as appConfig } from "@/app.json";

import { asyncStorageModule, blobUtilModule, fileSystemModule, secureStoreModule } from "./disk";
import { networkingModule } from "./network";
import type { Tablet } from "./tablet";

// A module that is not named here is missing, as one would be that the build had not linked.

/** The app may call these, and nothing comes of it. */
const IDLE_MODULES = `
	AccessibilityInfo AccessibilityManager DeviceEventManager ExceptionsManager ImageLoader KeyboardObserver
	ModalManager NativeAnimatedModule NativeAnimatedTurboModule NativeIdleCallbacksCxx NativeReactNativeFeatureFlagsCxx
	RNCDatePicker RNCMaterialDatePicker RNCMaterialTimePicker RNCTimePicker RNSModule RNSVGRenderableModule
	RNSVGSvgViewModule SoundManager`;
const IDLE_EXPO_MODULES =
	"ExpoDocumentPicker ExpoGlassEffect ExpoHaptics ExpoNetwork ExpoRouter ExpoSplashScreen ExpoUI";

/** A module in which each function that `members` lacks does nothing. */
const moduleOf = (members = {}) =>
	new Proxy(members, {
		get(_, name) {
			if (name in members || typeof name !== "string" || name === "then") return members[name];
			if (name === "getConstants") return () => members;
			if (name === "addListener") return () => ({ remove() {} });
			return name.endsWith("Async") ? async () => {} : () => {};
		},
	});

const modulesOf = (idle: string, working: object) =>
	Object.fromEntries([
		...idle.match(/\w+/g).map((name) => [name, moduleOf()]),
		...Object.entries(working).map(([name, members]) => [name, moduleOf(members)]),
	]);

export function reactNativeModules(tablet: Tablet, dom) {
	const { disk, screen, system } = tablet;
	const linking = { getInitialURL: async () => null };
	return modulesOf(IDLE_MODULES, {
		Appearance: {
			getColorScheme: () => tablet.colorScheme,
			setColorScheme(scheme) {
				system.appScheme = scheme;
				queueMicrotask(() => tablet.emit("appearanceChanged", { colorScheme: tablet.colorScheme }));
			},
		},
		AppState: { initialAppState: "active" },
		DeviceInfo: { Dimensions: tablet.dimensions, isEdgeToEdge: true },
		I18nManager: { isRTL: false },
		IntentAndroid: linking,
		LinkingManager: linking,
		NativeDOMCxx: dom,
		NativeMicrotasksCxx: { queueMicrotask },
		Networking: networkingModule(tablet),
		PlatformConstants: {
			reactNativeVersion: { major: 0, minor: 86, patch: 0 },
			...(tablet.platform === "ios" ? { osVersion: "26.0", interfaceIdiom: "pad" } : { Version: 36 }),
			isTesting: false,
			isDisableAnimations: false,
		},
		ReactNativeBlobUtil: blobUtilModule(disk),
		RNCAsyncStorage: asyncStorageModule(disk),
		RNCSafeAreaContext: { initialWindowMetrics: { insets: screen.insets, frame: { x: 0, y: 0, ...screen.display } } },
		RNGestureHandlerModule: { install: () => true },
		SourceCode: { scriptURL: "file:///app/main.jsbundle" },
		StatusBarManager: { HEIGHT: screen.insets.top, DEFAULT_BACKGROUND_COLOR: 0 },
	});
}

/** The `expo` global, through which Expo's libraries reach their native halves. */
export function expoRuntime({ disk, network, system }: Tablet) {
	const loadedFonts = [];
	class Emitter {
		addListener = () => ({ remove() {} });
	}
	const classes = (...names: string[]) => Object.fromEntries(names.map((name) => [name, Emitter]));
	return {
		...classes("EventEmitter", "NativeModule", "SharedObject", "SharedRef"),
		uuidv4: randomUUID,
		getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
		modules: modulesOf(IDLE_EXPO_MODULES, {
			ExpoAsset: { downloadAsync: async (uri) => uri },
			ExpoCrypto: { randomUUID, digestAsync: async (name, data) => createHash(name).update(data).digest() },
			ExpoCryptoAES: classes("EncryptionKey", "SealedData"),
			ExpoFetchModule: classes("NativeRequest", "NativeResponse"),
			ExpoFontLoader: { getLoadedFonts: () => loadedFonts, loadAsync: async (name) => loadedFonts.push(name) },
			ExpoKeepAwake: {
				activate: (tag) => system.wakeLocks.add(tag),
				deactivate: (tag) => system.wakeLocks.delete(tag),
			},
			ExpoLinking: { getLinkingURL: () => null },
			ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
			ExpoPrint: { print: async (options) => system.printed.push(options) },
			ExpoSecureStore: secureStoreModule(disk),
			FileSystem: {
				...fileSystemModule(disk, network),
				...classes("FileSystemDownloadTask", "FileSystemUploadTask", "FileSystemWatcher"),
			},
		}),
	};
}
