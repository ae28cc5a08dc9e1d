import { Button, EmptyState } from "../ui/index.js";

export default function CrashScreen({ resetErrorBoundary }) {
	return (
		<EmptyState
			icon="warning"
			tone="danger"
			title="Something went wrong"
			message="Your orders are safe on the server. Reload to get back to them."
		>
			<Button primary label="Reload" icon="refresh" onPress={resetErrorBoundary} />
		</EmptyState>
	);
}
