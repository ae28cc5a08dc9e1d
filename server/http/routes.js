import { CALLS, successStatus } from "@passbell/domain/api/calls.js";

/** A route for each call in the table. */
export async function routes(app, { api }) {
	for (const [name, call] of Object.entries(CALLS)) {
		app.route({
			method: call.method,
			url: call.path,
			async onRequest(request) {
				request.caller = await api.admit(name, request.headers);
			},
			async handler({ caller, params, query, body, headers, ip }, reply) {
				const request = { caller, id: params.id, query, body, headers, address: ip };
				const answer = await api.answer(name, request);
				return reply.code(successStatus(call)).send(answer);
			},
		});
	}
}
