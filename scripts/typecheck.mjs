import { run } from "./run.mjs";

// This writes the routes' types, without which any text would pass for a route.
run("expo customize tsconfig.json");
run("tsc --noEmit");
