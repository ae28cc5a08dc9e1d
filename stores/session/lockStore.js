import { createStore } from "zustand/vanilla";

const UNLOCKED = { isLocked: false, hasFailed: false };

/**
 * The biometric lock.
 * - `isLocked`: from a cold start or a spell in the background, until the prompt is passed.
 * - `isCovered`: hidden from an iPad's app switcher, with no prompt on return.
 * - `isSupported`: the tablet has a fingerprint or a face enrolled.
 */
export function createLockStore({ device: { biometrics, log }, session, appState }) {
	const store = createStore(() => ({ ...UNLOCKED, isCovered: false, isSupported: false }));
	let isPromptDue = false;

	function isInUse() {
		const { token, biometricEnabled } = session.getState();
		return token !== null && biometricEnabled;
	}

	async function passesPrompt(message) {
		try {
			return await biometrics.authenticate(message);
		} catch (error) {
			log.warn("The biometric prompt failed", error);
			return false;
		}
	}

	function lock() {
		// Android's PIN screen sends a locked app to the background, which must not prompt again.
		if (!isInUse() || store.getState().isLocked) return;
		isPromptDue = true;
		store.setState({ isLocked: true, hasFailed: false });
	}

	async function unlock() {
		isPromptDue = false;
		store.setState((await passesPrompt("Unlock Passbell")) ? UNLOCKED : { hasFailed: true });
	}

	function followAppState(state) {
		if (state === "background") lock();
		const { isLocked } = store.getState();
		store.setState({ isCovered: state === "inactive" && isInUse() && !isLocked });
		if (state !== "active") return;

		if (isLocked && isPromptDue) unlock();
		biometrics.isEnrolled().then(
			(isSupported) => store.setState({ isSupported }),
			(error) => log.warn("Biometrics not checked", error),
		);
	}

	return {
		...store,
		unlock,

		start() {
			session.subscribe(({ token }) => {
				if (token === null) store.setState(UNLOCKED);
			});
			appState.subscribe(followAppState);
			lock();
			followAppState(appState.getState());
		},

		/** Resolves to false if staff fail the prompt that proves they could unlock it. */
		async setEnabled(isEnabled) {
			if (isEnabled && !(await passesPrompt("Turn on biometric unlock"))) return false;
			await session.setBiometricEnabled(isEnabled);
			return true;
		},
	};
}
