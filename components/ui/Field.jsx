import AlertText from "./AlertText.jsx";
import Column from "./Column.jsx";
import Text from "./Text.jsx";

/** A control's label above it, and its error or hint below. */
export default function Field({ label, error, hint, style, children }) {
	return (
		<Column gap="xs" style={style}>
			<Text weight="semibold" tone="muted">
				{label}
			</Text>
			{children}
			{error && (
				<AlertText size="xs" weight="semibold" tone="danger">
					{error}
				</AlertText>
			)}
			{hint && !error && (
				<Text size="xs" tone="muted">
					{hint}
				</Text>
			)}
		</Column>
	);
}
