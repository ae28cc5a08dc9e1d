import { sha256 } from "../secrets.js";

export const writeIdHandlers = {
	async settleWrite({ body }, { stored, now }) {
		return { wasMade: (await stored.writeIds.settle(sha256(body.writeId), now)) !== null };
	},
};
