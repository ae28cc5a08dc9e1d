import { EventEmitter } from "eventemitter3";

/** An emitter whose `on` returns the function that ends the listening. */
export function createEvents() {
	const emitter = new EventEmitter();

	return {
		emit: (event, detail) => emitter.emit(event, detail),

		on(event, listener) {
			emitter.on(event, listener);
			return () => emitter.off(event, listener);
		},
	};
}
