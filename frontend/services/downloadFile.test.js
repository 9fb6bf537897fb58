import { createMemoryAdapters } from "../../dev/adapters/createMemoryAdapters.js";
import { downloadFile } from "./downloadFile.js";

function createOptions(body) {
	const httpAdapter = async (config) => ({ status: 200, headers: {}, config, data: body });
	return { adapters: createMemoryAdapters({ httpAdapter }).adapters, getToken: () => "token" };
}

test("stores a downloaded PDF and nothing else", async () => {
	const options = createOptions("%PDF-1.4");

	await downloadFile(options, "key", "mission/report.pdf");

	expect(await options.adapters.files.list("mission")).toEqual(["report.pdf"]);
});

test("keeps no file when a captive portal answers the download", async () => {
	const options = createOptions("<html>Accept the terms</html>");

	const download = downloadFile(options, "key", "mission/report.pdf");

	await expect(download).rejects.toMatchObject({ code: "network_unreachable" });
	expect(await options.adapters.files.list("mission")).toEqual([]);
});

test("ends a stalled download when the session ends", async () => {
	const session = new AbortController();
	const httpAdapter = ({ signal }) =>
		new Promise((_resolve, reject) => signal?.addEventListener("abort", reject));
	const { adapters } = createMemoryAdapters({ httpAdapter });
	const options = { adapters, getToken: () => "token", signal: session.signal };
	const download = downloadFile(options, "key", "mission/report.pdf");
	await new Promise(setImmediate);

	session.abort();

	await expect(download).rejects.toMatchObject({ code: "network_unreachable" });
});
