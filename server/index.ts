export { saveAircraft } from "./aircraft/changes";
export { type Backend, openBackend, type StorageSettings } from "./backend";
export { createFleet } from "./fleets/queries";
export { createOperator } from "./operators/create";
export { findOperator } from "./operators/queries";
export { publish } from "./publishing/publish";
export { type RunningServer, type ServerSettings, startServer } from "./start";
export { createUser, setPassword } from "./users/queries";
export { storeWeather } from "./weather/feed";
