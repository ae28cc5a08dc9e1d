import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { keepAsking } from "../../services/keepAsking.js";
import { createSavedValue } from "../../services/storage/savedValue.js";

const loginsShape = v.array(v.object({ apiUrl: v.string(), token: v.string() }));

/**
 * `logins` holds each `{apiUrl, token}` that this tablet has left and its server has yet to end.
 * @param options.signOut asks a login's server to end it
 */
export function createSignOutsStore({ signOut, secrets, clock, log }) {
	const store = createStore(() => ({ logins: [] }));
	const saved = createSavedValue({ storage: secrets, log }, "signOuts", loginsShape);

	async function keep(logins) {
		store.setState({ logins });
		await saved.save(logins).catch((error) => log.warn("Sign-outs not saved", error));
	}

	async function tellServer(login) {
		await keepAsking({ ask: () => signOut(login).catch(unlessEndedAlready), clock, log });
		await keep(store.getState().logins.filter(({ token }) => token !== login.token));
	}

	return {
		...store,

		/** It does not wait for the server: staff must be able to sign out while that is out of reach. */
		add(login) {
			tellServer(login);
			return keep([...store.getState().logins, login]);
		},

		async restore() {
			// Orders must arrive whatever else could not be read.
			const logins =
				(await saved.load().catch((error) => log.warn("Sign-outs not read", error))) ?? [];
			store.setState({ logins });
			logins.forEach(tellServer);
		},
	};
}

function unlessEndedAlready(error) {
	if (error.code !== "unauthenticated") throw error;
}
