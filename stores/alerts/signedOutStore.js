import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../../services/storage/savedValue.js";

/**
 * `isUnseen`: the server has signed the tablet out, altogether or of its tenant, and nobody has
 * acknowledged that or put it right.
 */
export function createSignedOutStore({ storage, log, session }) {
	const saved = createSavedValue({ storage, log }, "signOutUnseen", v.boolean());
	const store = createStore(() => ({ isUnseen: false }));

	function setUnseen(isUnseen) {
		if (isUnseen === store.getState().isUnseen) return;
		store.setState({ isUnseen });
		saved.save(isUnseen).catch((error) => log.warn("Sign-out warning not saved", error));
	}

	function followSession(state, before) {
		const loss = lossIn(state);
		if (loss !== lossIn(before)) setUnseen(loss !== null);
		else if (state.token && !loss) setUnseen(false);
	}

	return {
		...store,
		acknowledge: () => setUnseen(false),

		async start() {
			store.setState({ isUnseen: (await saved.load()) ?? false });
			session.subscribe(followSession);
			// `hasExpired` is never saved, so it is news even this early.
			followSession(session.getState(), { ...session.getState(), hasExpired: false });
		},
	};
}

function lossIn({ hasExpired, lostTenantName }) {
	if (hasExpired) return "login";
	return lostTenantName ? "tenant" : null;
}
