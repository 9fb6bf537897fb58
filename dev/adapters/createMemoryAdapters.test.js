import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import axios from "axios";
import { WebSocketServer } from "ws";
import { createMemoryAdapters } from "./createMemoryAdapters.js";

test("keeps only committed rows across a restart", async () => {
	const { adapters, device } = createMemoryAdapters();
	const connection = await adapters.sqlite.open("user");
	await connection.exec("CREATE TABLE note (text TEXT)");
	await connection.run("INSERT INTO note VALUES (?)", ["committed"]);
	await connection.exec("BEGIN");
	await connection.run("INSERT INTO note VALUES (?)", ["uncommitted"]);

	const reopened = await device.restart().sqlite.open("user");

	expect(await reopened.all("SELECT text FROM note")).toEqual([{ text: "committed" }]);
});

test("invalidates old URIs but keeps files when the documents directory moves", async () => {
	const { adapters, device } = createMemoryAdapters();
	await adapters.files.store((await device.takePicture()).uri, "user/front.jpg");
	const oldUri = await adapters.files.getUri("user/front.jpg");

	device.moveDocumentsDirectory();

	await expect(adapters.files.readBase64(oldUri)).rejects.toThrow(oldUri);
	const newUri = await adapters.files.getUri("user/front.jpg");
	expect(await adapters.files.readBase64(newUri)).toMatch(/^\/9j\//);
});

test("refuses a capture while the disk is full", async () => {
	const { device } = createMemoryAdapters({ isDiskFull: true });
	await expect(device.takePicture()).rejects.toMatchObject({ code: "storage_full" });
});

test("fires only the timers that are due, in order", () => {
	const { adapters, device } = createMemoryAdapters({ now: 0 });
	const firedAt = [];
	for (const delayMs of [300, 100, 900]) {
		adapters.clock.setTimeout(() => firedAt.push(adapters.clock.now()), delayMs);
	}

	device.advanceTime(500);

	expect(firedAt).toEqual([100, 300]);
});

describe("with a server", () => {
	let server, adapters, device;

	beforeEach(async () => {
		server = createServer(async (request, response) => response.end(await buffer(request)));
		new WebSocketServer({ server }).on("connection", (socket, request) =>
			socket.send(request.headers.authorization),
		);
		await once(server.listen(0, "127.0.0.1"), "listening");
		const apiUrl = `http://127.0.0.1:${server.address().port}`;
		({ adapters, device } = createMemoryAdapters({ apiUrl }));
	});

	afterEach(() => {
		device.shutDown();
		server.close();
		server.closeAllConnections();
	});

	function post(body) {
		return axios.post(adapters.apiUrl, body, { adapter: adapters.httpAdapter });
	}

	test("uploads a stored file's bytes", async () => {
		await adapters.files.store((await device.takePicture()).uri, "front.jpg");
		const part = await adapters.files.getUploadPart("front.jpg", {
			name: "front.jpg",
			type: "image/jpeg",
		});
		const form = new FormData();
		form.append("file", part);

		expect((await post(form)).data).toMatch(/filename="front.jpg"[^]*JFIF/);
	});

	test("fails requests while offline", async () => {
		device.setOnline(false);
		await expect(post({})).rejects.toMatchObject({ code: "ERR_NETWORK" });
	});

	test("sends the token in the socket handshake", async () => {
		const socket = adapters.createSocket(adapters.apiUrl.replace("http", "ws"), "secret");
		const message = await new Promise((resolve) => socket.addEventListener("message", resolve));
		expect(message.data).toBe("Bearer secret");
	});
});
