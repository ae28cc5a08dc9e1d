import { hanging, withStatus } from "../testing/webhookReceivers.js";

/** The platform's webhook. `events` holds only those that it answered with a 2xx. */
export async function startReceiver({ receivers, server, restaurant }) {
	const events = [];
	const turnedAway = { refused: 0, hung: 0 };

	function accept(reply, event) {
		events.push(event);
		withStatus(204)(reply);
	}

	const turningAway = (way, answerWith) => (reply) => {
		turnedAway[way] += 1;
		answerWith(reply);
	};

	const { answer } = await receivers.addFor(server, restaurant, accept);
	return {
		name: "receiver",
		record: { events, turnedAway },
		accept: () => answer(accept),
		refuse: () => answer(turningAway("refused", withStatus(500))),
		hang: () => answer(turningAway("hung", hanging)),
	};
}
