import { invalidField } from "@passbell/domain/validation.js";

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Reads every body as JSON. */
export function readBodiesAsJson(app) {
	// Whatever its Content-Type, as HTTP clients label an empty body in all sorts of ways.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser("*", { parseAs: "buffer" }, async (_request, bytes) => {
		if (bytes.length === 0) return undefined;
		try {
			return JSON.parse(utf8.decode(bytes));
		} catch (error) {
			throw invalidField("body", `The body must be JSON in UTF-8: ${error.message}`);
		}
	});
}
