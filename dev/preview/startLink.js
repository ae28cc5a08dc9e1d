/**
 * Does what the preview's link asks: `?fresh` for a fresh install, `?as=admin` to sign in with a
 * demo login, `?mode=light` and `?textSize=largest` for the look.
 */
export async function followStartLink(tablet) {
	const link = new URLSearchParams(window.location.search);
	// A reload must find the tablet as it was left.
	window.history.replaceState(null, "", "/");

	if (link.has("fresh")) localStorage.clear();
	await tablet.start();
	for (const name of ["mode", "textSize"]) {
		if (link.has(name)) await tablet.preferences.change({ [name]: link.get(name) });
	}
	if (link.has("as")) await signInAs(link.get("as"), tablet.session);
}

async function signInAs(role, session) {
	const { apiUrl, logins } = await (await fetch("/platform/demo.json")).json();
	// Signing in again would end the login of another tab that shows the same tablet.
	if (session.getState().email === logins[role].email && (await isLoginAlive(session))) return;

	await session.signOut();
	await session.changeApiUrl(apiUrl);
	await session.signIn(logins[role]);
}

async function isLoginAlive(session) {
	const [check] = await Promise.allSettled([session.requestFor()("listTenants")]);
	return check.status === "fulfilled";
}
