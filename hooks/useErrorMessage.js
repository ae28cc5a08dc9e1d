import { Refusal } from "@passbell/domain/refusal.js";
import { NoReply } from "../services/api/client.js";
import { useTablet } from "./useTablet.js";

/** A function that gives the words to show for an error, and logs one that nobody expected. */
export function useErrorMessage() {
	const { log } = useTablet().device;

	return (error) => {
		if (error instanceof Refusal || error instanceof NoReply) return error.message;
		log.error("An action failed", error);
		return "Something went wrong. Try again.";
	};
}
