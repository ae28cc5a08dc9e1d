import { pauseOrdering, resumeOrdering, setBusy } from "@passbell/domain/ordering.js";
import { busySchema, pauseSchema } from "@passbell/domain/settings/schemas.js";
import { forStaff } from "../http/access.js";
import { savePauseAndBusy } from "./queries.js";

export async function tenantRoutes(app, { write }) {
	const applying = (change) => (request) =>
		write(request, ({ tx, tenant, now }) =>
			savePauseAndBusy(tx, change(tenant, request.body, now)),
		);

	app.post("/pause", forStaff({ body: pauseSchema }), applying(pauseOrdering));
	app.post("/resume", forStaff(), applying(resumeOrdering));
	app.post("/busy", forStaff({ body: busySchema }), applying(setBusy));
}
