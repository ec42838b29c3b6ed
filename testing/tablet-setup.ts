import "react-native-gesture-handler/jestSetup";

import "./seed-properties";
import { resetTablet } from "./tablet/hardware";

process.env.EXPO_PUBLIC_SERVER_URL = "https://efb.test";

resetTablet();

// React Native's own mock of a text input lacks this method.
jest.requireActual("react-native").TextInput.prototype.setSelection = () => {};

// Jest has Node's own, which knows nothing of a file's URI.
globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;

jest.mock("@react-native-async-storage/async-storage", () => jest.requireActual("./tablet/modules").asyncStorage);
jest.mock("expo-crypto", () => jest.requireActual("./tablet/modules").crypto);
jest.mock("expo-file-system", () => jest.requireActual("./tablet/file-system"));
jest.mock("expo-network", () => jest.requireActual("./tablet/modules").network);
jest.mock("expo-print", () => jest.requireActual("./tablet/modules").print);
jest.mock("react-native-blob-util", () => jest.requireActual("./tablet/file-system").blobUtil);
jest.mock("expo-secure-store", () => jest.requireActual("./tablet/modules").secureStore);

jest.mock("axios", () => {
	const axios = jest.requireActual("axios");
	axios.defaults.adapter = jest
		.requireActual("./tablet/network")
		.createAdapter(axios, jest.requireActual("./tablet/hardware").stepsOfThisRun());
	return axios;
});

// Tests drive the calendar through its props.
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: () => null }));
// As in the app, the fonts have loaded before any screen shows.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
