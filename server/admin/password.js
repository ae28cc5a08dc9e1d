import { createInterface } from "node:readline";

/** The first line of standard input. At a terminal it asks, and doesn't show what is typed. */
export async function readPassword() {
	const terminal = process.stdin.isTTY === true;
	if (terminal) console.error("Type the password, then Enter:");
	const lines = createInterface({ input: process.stdin, terminal });
	const { value: password } = await lines[Symbol.asyncIterator]().next();
	lines.close();
	return password;
}
