import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, chown } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { execa } from "execa";
import { LOOPBACK_HOST } from "../../servers/listen.js";
import { findFreePort } from "../../stack/network.js";
import { waitUntil } from "../../stack/waitUntil.js";

/** Starts a process that a test can `crash` and `start` again. */
async function startService({ command, args, options, crashSignal, isReady }) {
	let child;
	const sendCrashSignal = () => child.kill(crashSignal);

	async function start() {
		child = spawn(command, args, { ...options, stdio: "ignore" });
		await once(child, "spawn");
		process.once("exit", sendCrashSignal);
		await waitUntil(`${command} is ready`, isReady);
	}

	async function crash() {
		process.off("exit", sendCrashSignal);
		if (sendCrashSignal()) {
			await once(child, "exit");
		}
	}

	await start();
	return { start, crash };
}

function isListening(port) {
	const socket = connect(port, LOOPBACK_HOST);
	return once(socket, "connect")
		.then(
			() => true,
			() => false,
		)
		.finally(() => socket.destroy());
}

/** Starts a Redis without persistence, so each crash loses all of its data. */
export async function startRedis() {
	const port = await findFreePort();
	const service = await startService({
		command: "redis-server",
		args: ["--bind", LOOPBACK_HOST, "--port", port, "--save", ""],
		options: { cwd: tmpdir() },
		crashSignal: "SIGKILL",
		isReady: () => isListening(port),
	});
	return { ...service, url: `redis://${LOOPBACK_HOST}:${port}`, close: service.crash };
}

/** PostgreSQL refuses to run as root. */
async function getPostgresOwner() {
	if (process.getuid() !== 0) {
		return { uid: process.getuid(), gid: process.getgid() };
	}
	const readId = async (flag) => Number((await execa`id ${flag} nobody`).stdout);
	return { uid: await readId("-u"), gid: await readId("-g") };
}

/** Starts a new PostgreSQL cluster. A crash skips the checkpoint, so the next start replays the WAL. */
export async function startPostgres() {
	const { stdout: binaryDirectory } = await execa`pg_config --bindir`;
	const getBinaryPath = (name) => path.join(binaryDirectory, name);
	const directory = await mkdtemp(path.join(tmpdir(), "layby-postgres-"));
	const options = { ...(await getPostgresOwner()), cwd: directory };
	await chown(directory, options.uid, options.gid);
	const initdbFlags = ["--username=layby", "--auth=trust", "--encoding=UTF8", "--no-locale"];
	await execa(getBinaryPath("initdb"), [...initdbFlags, "--no-sync", directory], options);

	const port = await findFreePort();
	const url = `postgres://layby@${LOOPBACK_HOST}:${port}/layby?sslmode=disable`;
	/** Runs a client program, such as pg_dump, against this cluster. */
	const runClient = (name, args = []) =>
		execa(getBinaryPath(name), args, {
			env: { PGHOST: LOOPBACK_HOST, PGPORT: String(port), PGUSER: "layby" },
		});
	const service = await startService({
		command: getBinaryPath("postgres"),
		args: ["-D", directory, "-h", LOOPBACK_HOST, "-p", port, "-k", ""],
		options,
		crashSignal: "SIGQUIT",
		isReady: () => runClient("pg_isready").catch(() => false),
	});
	await runClient("createdb", ["layby"]);

	async function close() {
		await service.crash();
		await rm(directory, { recursive: true });
	}

	return { ...service, url, runClient, close };
}
