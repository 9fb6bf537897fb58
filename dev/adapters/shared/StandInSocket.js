const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;
const ABNORMAL_CLOSURE = 1006;

/** A WebSocket that obeys the network switches. With no `connection` it has no server behind it. */
export class StandInSocket {
	readyState = CONNECTING;
	#listeners = [];
	#hardware;
	#connection;

	constructor(hardware, connect) {
		this.#hardware = hardware;
		if (!hardware.switches.isOnline) {
			this.close(ABNORMAL_CLOSURE);
			return;
		}
		this.#connection = connect?.();
		if (!this.#connection) {
			Promise.resolve().then(() => this.#handleOpen());
			return;
		}
		this.#connection.onopen = () => this.#handleOpen();
		this.#connection.onmessage = ({ data }) => this.receive(data);
		this.#connection.onerror = () => this.close(ABNORMAL_CLOSURE);
		this.#connection.onclose = ({ code }) => this.close(code);
	}

	get isOpen() {
		return this.readyState === OPEN;
	}

	addEventListener(type, listener) {
		this.#listeners.push({ type, listener });
	}

	send(data) {
		if (this.readyState === CONNECTING) {
			throw new Error("WebSocket.send was called while readyState is CONNECTING");
		}
		if (this.isOpen && !this.#hardware.switches.isSocketSilent) {
			this.#hardware.records.socketMessages.push(JSON.parse(data));
			this.#connection?.send(data);
		}
	}

	receive(data) {
		if (this.isOpen && !this.#hardware.switches.isSocketSilent) {
			this.#dispatch({ type: "message", data });
		}
	}

	close(code = 1000) {
		if (this.readyState !== CLOSED) {
			this.destroy();
			Promise.resolve().then(() => this.#dispatch({ type: "close", code }));
		}
	}

	/** Ends the connection without an event, as killing the app does. */
	destroy() {
		this.readyState = CLOSED;
		this.#connection?.close();
	}

	#handleOpen() {
		if (this.readyState === CONNECTING) {
			this.readyState = OPEN;
			this.#dispatch({ type: "open" });
		}
	}

	#dispatch(event) {
		this[`on${event.type}`]?.(event);
		this.#listeners
			.filter(({ type }) => type === event.type)
			.forEach(({ listener }) => listener(event));
	}
}
