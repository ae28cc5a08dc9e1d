import * as v from "valibot";
import { settleSchema } from "../../writes.js";

export const writeCalls = {
	settleWrite: {
		method: "POST",
		path: "/settle-write",
		access: "staff",
		summary: "Find out whether a write that got no reply was made",
		description:
			"If it was not, it never will be: should it still arrive, it is `withdrawn`. Try again " +
			"with a new id.",
		body: settleSchema,
		reply: v.object({ wasMade: v.boolean() }),
	},
};
