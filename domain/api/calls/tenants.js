import { busySchema, pauseSchema } from "../../settings/schemas.js";
import { tenantShape } from "../shapes.js";

export const tenantCalls = {
	pause: {
		method: "POST",
		path: "/pause",
		access: "staff",
		changes: "tenant",
		summary: "Pause ordering; with null minutes, until someone resumes",
		description: "The minutes run from now. With `extend`, they are added to a pause that is on.",
		body: pauseSchema,
		reply: tenantShape,
	},
	resume: {
		method: "POST",
		path: "/resume",
		access: "staff",
		changes: "tenant",
		summary: "Resume ordering",
		reply: tenantShape,
	},
	setBusy: {
		method: "POST",
		path: "/busy",
		access: "staff",
		changes: "tenant",
		summary: "Add to the prep time for a while; 0 extra minutes ends that",
		description: "While busy mode is on, leave out `minutes` to keep its end.",
		body: busySchema,
		reply: tenantShape,
	},
};
