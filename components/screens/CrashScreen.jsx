import { Button, Notice } from "../ui/index.js";

export default function CrashScreen({ resetErrorBoundary }) {
	return (
		<Notice
			icon="warning"
			tone="danger"
			title="Something went wrong"
			message="Your orders are safe on the server. Reload to get back to them."
		>
			<Button primary label="Reload" icon="refresh" onPress={resetErrorBoundary} />
		</Notice>
	);
}
