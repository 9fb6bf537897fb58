import { once } from "node:events";

export const LOOPBACK_HOST = "127.0.0.1";

/** Starts an HTTP server on loopback. Port 0 takes a free port. `close` drops open connections. */
export async function listenOnLoopback(server, port = 0) {
	// closeAllConnections() skips upgraded sockets, so they are tracked here.
	const sockets = new Set();
	server.on("connection", (socket) => {
		sockets.add(socket);
		socket.on("close", () => sockets.delete(socket));
	});
	server.listen(port, LOOPBACK_HOST);
	await once(server, "listening");

	return {
		url: `http://${LOOPBACK_HOST}:${server.address().port}`,
		async close() {
			const closed = new Promise((resolve) => server.close(resolve));
			sockets.forEach((socket) => socket.destroy());
			await closed;
		},
	};
}
