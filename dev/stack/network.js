import { once } from "node:events";
import { connect, createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { listenOnLoopback } from "../servers/listen.js";

export const REDIS_URL = process.env.REDIS_URL ?? "redis://127.0.0.1:6379";

/** Returns `port` if it is free, or any free port when `port` is 0. Rejects with EADDRINUSE. */
export async function findFreePort(port = 0) {
	const { url, close } = await listenOnLoopback(createServer(), port);
	await close();
	return Number(new URL(url).port);
}

export async function checkRedis() {
	const { host, hostname, port } = new URL(REDIS_URL);
	const socket = connect({ host: hostname, port: port || 6379, signal: AbortSignal.timeout(5000) });
	try {
		await once(socket, "connect");
	} catch (cause) {
		throw new Error(`Cannot reach Redis at ${host} (${cause.code}). Start it, or set REDIS_URL.`, {
			cause,
		});
	} finally {
		socket.destroy();
	}
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress() {
	const lanInterface = Object.values(networkInterfaces())
		.flat()
		.find(({ family, internal }) => family === "IPv4" && !internal);
	return lanInterface?.address ?? "127.0.0.1";
}
