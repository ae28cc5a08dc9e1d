import { createReplyReader, statusInFrame } from "@passbell/domain/printing/replies.js";
import { canPrintWith } from "@passbell/domain/printing/status.js";
import { SECOND } from "@passbell/domain/time.js";
import { PrinterFault } from "./PrinterFault.js";

const SPARE_TIME = 10 * SECOND;

/**
 * One connection to a printer, on which every step has a deadline and fails with a PrinterFault.
 *
 * A transport is `{connectDeadline, timePerByte, open(printer, {onData, onLost})}`, and `open`
 * returns `{ready, write(bytes), close()}`. `onLost` gets an error, unless the printer hung up
 * cleanly.
 */
export function openPrinterConnection({ transport, printer, clock }) {
	const replies = [];
	const loss = createSignal();
	const stop = createSignal();
	let hearReply = null;

	const channel = transport.open(printer, {
		onLost: loss.raise,
		onData: createReplyReader((reply) => {
			replies.push(reply);
			const status = statusInFrame(reply);
			if (status && !canPrintWith(status)) stop.raise(new PrinterFault(status));
			hearReply?.(reply);
		}),
	});

	/** What `work` resolves to, or null if the time runs out or the printer hangs up first. */
	async function within(milliseconds, work) {
		let cancelTimer;
		const timeUp = new Promise((resolve) => {
			cancelTimer = clock.after(milliseconds, () => resolve(null));
		});
		const hungUp = loss.raised.then((error) => (error ? Promise.reject(error) : null));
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

	/** Some printers say unasked that they have stopped, and that outweighs any answer. */
	async function unlessStopped(work) {
		const result = await Promise.race([work, stop.raised]);
		if (stop.isRaised) throw await stop.raised;
		return result;
	}

	function requireOpen() {
		if (loss.isRaised) throw new PrinterFault("unreachable");
	}

	return {
		requireOpen,
		connect: () => complete(transport.connectDeadline, channel.ready),
		hasHeard: (isReply) => replies.some(isReply),

		/** The longest that a slow printer should need to take these bytes and print them. */
		timeLimitFor: ({ bytes, printTime }) =>
			SPARE_TIME + Math.ceil(bytes.length * transport.timePerByte) + printTime,

		async send(bytes, timeLimit) {
			// On Android, writing to a socket that has closed crashes the app.
			requireOpen();
			await unlessStopped(complete(timeLimit, channel.write(bytes)));
		},

		/** The status that answers a question, or null if none comes within `patience`. */
		ask({ bytes, isReply, statusIn }, patience) {
			const answer = new Promise((resolve, reject) => {
				hearReply = (reply) => isReply(reply) && resolve(statusIn(reply));
				if (!loss.isRaised) channel.write(Uint8Array.from(bytes)).catch(reject);
			});
			return unlessStopped(within(patience, answer));
		},

		close: () => complete(transport.connectDeadline, channel.close()),
	};
}

/** Something that happens at most once. `raised` resolves to what `raise` was given. */
function createSignal() {
	const signal = { isRaised: false };
	signal.raised = new Promise((resolve) => {
		signal.raise = (value) => {
			signal.isRaised = true;
			resolve(value);
		};
	});
	return signal;
}
