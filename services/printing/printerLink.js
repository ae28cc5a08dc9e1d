import { SECOND } from "@passbell/domain/time.js";
import { PrinterFault } from "./PrinterFault.js";

/** The longest that the slowest printer should need for these bytes. */
export function timeToPrint(bytes) {
	return 10 * SECOND + 5 * bytes.length;
}

/**
 * One connection to a printer, on which every step has a deadline and fails with a PrinterFault.
 *
 * A transport is `{connectDeadline, open(printer, {onData, onLost})}`, and `open` returns
 * `{ready, write(bytes), close()}`. `onLost` gets an error, unless the printer hung up cleanly.
 */
export function openPrinterLink({ transport, printer, clock }) {
	let hearByte = null;
	let isLost = false;
	let reportLoss;
	const lost = new Promise((resolve) => {
		reportLoss = resolve;
	});

	const connection = transport.open(printer, {
		onData: (bytes) => bytes.forEach((byte) => hearByte?.(byte)),
		onLost(error) {
			isLost = true;
			reportLoss(error);
		},
	});

	/** What `work` resolves to, or null if the time runs out or the printer hangs up first. */
	async function within(milliseconds, work) {
		let cancelTimer;
		const timeUp = new Promise((resolve) => {
			cancelTimer = clock.after(milliseconds, () => resolve(null));
		});
		const hungUp = lost.then((error) => (error ? Promise.reject(error) : null));
		try {
			return await Promise.race([work, hungUp, timeUp]);
		} catch (cause) {
			throw cause instanceof PrinterFault ? cause : new PrinterFault("unreachable", { cause });
		} finally {
			cancelTimer();
		}
	}

	async function complete(milliseconds, work) {
		if ((await within(milliseconds, work)) === null) throw new PrinterFault("unreachable");
	}

	function requireOpen() {
		if (isLost) throw new PrinterFault("unreachable");
	}

	return {
		requireOpen,
		connect: () => complete(transport.connectDeadline, connection.ready),

		async send(bytes) {
			// On Android, writing to a socket that has closed crashes the app.
			requireOpen();
			await complete(timeToPrint(bytes), connection.write(bytes));
		},

		/** The byte that answers a question, or null if none comes within `patience`. */
		ask({ bytes, isAnswer }, patience) {
			const answer = new Promise((resolve, reject) => {
				hearByte = (byte) => isAnswer(byte) && resolve(byte);
				if (!isLost) connection.write(bytes).catch(reject);
			});
			return within(patience, answer);
		},

		close: () => complete(transport.connectDeadline, connection.close()),
	};
}
