import { createPrinterModel } from "./printerModel.js";

const KIND_BY_MARK = { CANCELLED: "cancellation", CHANGED: "change", RECEIPT: "receipt" };

/**
 * What a cook would read from a piece of paper. `marks` are its white-on-black lines, such as
 * "REPRINT", "POSSIBLE DUPLICATE" and "COPY 2 OF 2". A test page has no `number`.
 */
export function readPaper({ lines, isCut }) {
	const marks = lines.filter((line) => line.inverted).map((line) => line.text);
	const heading = lines.find((line) => line.width > 1 && line.text.startsWith("#"));
	return {
		number: heading?.text.slice("#".length) ?? null,
		kind: marks.map((mark) => KIND_BY_MARK[mark]).find(Boolean) ?? "order",
		station: lines.at(-1).text.match(/^Station: (.*)/)?.[1] ?? null,
		marks,
		isCut,
		text: lines.map((line) => line.text).join("\n"),
	};
}

/** Everything that has come out of a printer, oldest first. */
export function ticketsOn(printer) {
	return printer.getState().papers.map(readPaper);
}

export function kindsOn(printer) {
	return ticketsOn(printer).map(({ kind }) => kind);
}

/** The papers that these bytes would make. */
export function papersFrom(bytes, model) {
	const printer = createPrinterModel(model);
	const session = printer.connect(() => {});
	session.receive(bytes);
	session.end();
	return printer.getState().papers;
}
