import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../services/storage/savedValue.js";

/** `isUnseen`: the server has ended the login, and nobody has acknowledged that or signed in. */
export function createSignedOutStore({ storage, log, session }) {
	const saved = createSavedValue({ storage, log }, "signOutUnseen", v.boolean());
	const store = createStore(() => ({ isUnseen: false }));

	function setUnseen(isUnseen) {
		if (isUnseen === store.getState().isUnseen) return;
		store.setState({ isUnseen });
		saved.save(isUnseen).catch((error) => log.warn("Sign-out warning not saved", error));
	}

	function followSession({ token, hasExpired }, before) {
		if (token) setUnseen(false);
		else if (hasExpired && !before?.hasExpired) setUnseen(true);
	}

	return {
		...store,
		acknowledge: () => setUnseen(false),

		async start() {
			store.setState({ isUnseen: (await saved.load()) ?? false });
			session.subscribe(followSession);
			followSession(session.getState());
		},
	};
}
