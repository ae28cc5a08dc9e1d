import { notFound, Refusal } from "@passbell/domain/refusal.js";
import { logFailure } from "../logging.js";

/** Gives every failure the API's `{ error: { code, message, fields } }` shape. */
export function replyWithError(error, request, reply) {
	const refusal = refusalFor(error);
	if (refusal.status >= 500) logFailure(request.log, error, "Call failed");
	if (refusal.retryAfter) reply.header("retry-after", refusal.retryAfter);
	return reply.code(refusal.status).send(refusal.toReply());
}

export function replyNotFound(request, reply) {
	return replyWithError(notFound("address"), request, reply);
}

function refusalFor(error) {
	if (error instanceof Refusal) return error;
	if (error.statusCode === 413) return new Refusal("too_large", "This request is too large");
	if (error.statusCode < 500) return new Refusal("invalid", "This request could not be read");
	return new Refusal("internal", "Something went wrong on the server");
}
