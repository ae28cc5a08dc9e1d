import { DEMO_LOGINS } from "../demo/restaurants.js";

/** What `npm run dev` prints once everything runs. */
export function welcome({ relayUrl, apiUrl, lan }) {
	const emails = Object.values(DEMO_LOGINS).map(({ email }) => email);
	return `
Passbell is running. Ctrl-C stops it.

  Tablet, signed in         ${relayUrl}/?as=admin   (or staff, or operator)
  Tablet, fresh install     ${relayUrl}/?fresh
  Storefront and web admin  ${relayUrl}/platform/

  API URL, for Setup        ${apiUrl}
  Logins                    ${emails.join(", ")}
  Password                  ${DEMO_LOGINS.admin.password}

The tablet is silent until you click in it. Alt+H leaves the app, to try notifications and the lock.
${lan ? realTablet(lan, new URL(apiUrl).port) : ""}`;
}

function realTablet({ addresses, certificateFile, isCertificateNew }, port) {
	const urls = addresses.map((address) => `https://${address}:${port}`);
	return `
  API URL, on a tablet      ${urls.join(", ") || "None: this computer is on no network"}
  Certificate to trust      ${certificateFile}${isCertificateNew ? " (new)" : ""}

Anyone on this network can now sign in with these logins.
`;
}
