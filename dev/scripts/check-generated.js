import { readFile } from "node:fs/promises";
import { execa } from "execa";
import { ROOT_DIRECTORY } from "../stack/paths.js";

const run = execa({ cwd: ROOT_DIRECTORY });

async function readGeneratedFiles() {
	const { stdout: paths } = await run({
		lines: true,
	})`git ls-files --cached --others --exclude-standard -- *.gen.go *.d.ts`;
	const entries = paths.map(async (path) => [
		path,
		await readFile(`${ROOT_DIRECTORY}/${path}`, "utf8"),
	]);
	return new Map(await Promise.all(entries));
}

// The comparison is with the working tree, so regenerated files pass before they are committed.
const previousFiles = await readGeneratedFiles();
await run({ stderr: "inherit" })`npm run --silent generate`;
const stalePaths = [...(await readGeneratedFiles())]
	.filter(([path, content]) => previousFiles.get(path) !== content)
	.map(([path]) => path);

if (stalePaths.length > 0) {
	console.error(`Generated files were stale and have been rewritten: ${stalePaths.join(", ")}`);
	process.exitCode = 1;
}
