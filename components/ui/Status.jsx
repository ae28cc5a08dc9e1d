import { StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import AlertText from "./AlertText.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

/**
 * A lasting condition, in a `StatusLine`. Lead its message with the point, as the end may be cut.
 * @param props.action the words for `onPress`; the whole of it is then the button
 */
export default function Status({ message, icon, tone = "brand", action, onPress }) {
	const { tints } = useTheme();
	const styles = useStyles(createStyles);
	const style = [styles.status, { backgroundColor: tints[tone] }];

	const content = (
		<Row>
			<Icon name={icon} tone={tone} />
			<Row grow wrap spread gap="xs">
				<AlertText weight="semibold" tone={tone} numberOfLines={action ? 1 : 2}>
					{message}
				</AlertText>
				{action && (
					<Row gap="xs">
						<Text weight="bold">{action}</Text>
						<Icon name="chevron-forward" size="sm" />
					</Row>
				)}
			</Row>
		</Row>
	);

	if (!action) return <View style={style}>{content}</View>;
	return (
		<Tappable aria-label={action} accessibilityHint={message} onPress={onPress} style={style}>
			{content}
		</Tappable>
	);
}

const createStyles = ({ space, touch }) =>
	StyleSheet.create({
		status: {
			flexGrow: 1,
			flexBasis: 220,
			minHeight: touch,
			justifyContent: "center",
			paddingHorizontal: space.lg,
			paddingVertical: 2,
		},
	});
