const { pathToFileURL } = require("node:url");

const { transformSync } = require("esbuild");

/** Compiles Node's tests as the command line is compiled, and much faster than Babel. */
module.exports = {
	process: (source, file) =>
		transformSync(source, {
			loader: "ts",
			format: "cjs",
			target: "node20",
			sourcefile: file,
			sourcemap: "inline",
			define: { "import.meta.url": JSON.stringify(pathToFileURL(file)) },
			supported: { "dynamic-import": false },
		}),
};
