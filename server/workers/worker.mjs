// How a worker starts from the sources. The build puts jobs.ts, bundled, under this file's name instead.
import { createRequire } from "node:module";

import { register } from "tsx/cjs/api";

register();

export default createRequire(import.meta.url)("./jobs.ts").default;
