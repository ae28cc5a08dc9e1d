export function wireAlerts() {
	return { async start() {} };
}
