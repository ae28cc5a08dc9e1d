import { ScrollView, StyleSheet, View } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import Caption from "./Caption.jsx";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

/** @param {{title: string, entries: {name: string, icon: string}[]}[]} props.groups */
export default function Sidebar({ groups, chosen, onChoose }) {
	const styles = useStyles(createStyles);
	const isWide = useHasRoom(900);
	const filledGroups = groups.filter((group) => group.entries.length > 0);

	return (
		<View role="tablist" style={[styles.sidebar, isWide && styles.wide]}>
			<ScrollView contentContainerStyle={styles.groups} keyboardShouldPersistTaps="handled">
				{filledGroups.map(({ title, entries }) => (
					<View key={title}>
						<Caption style={styles.title}>{title}</Caption>
						{entries.map(({ name, icon }) => (
							<Entry
								key={name}
								name={name}
								icon={icon}
								isChosen={name === chosen}
								onPress={() => onChoose(name)}
							/>
						))}
					</View>
				))}
			</ScrollView>
		</View>
	);
}

function Entry({ name, icon, isChosen, onPress }) {
	const styles = useStyles(createStyles);
	const tone = isChosen ? "brand" : "muted";

	return (
		<Tappable
			role="tab"
			aria-selected={isChosen}
			onPress={onPress}
			style={[styles.entry, isChosen && styles.chosen]}
		>
			<Icon name={icon} tone={tone} />
			<Text weight={isChosen ? "bold" : "regular"} tone={tone}>
				{name}
			</Text>
		</Tappable>
	);
}

const createStyles = ({ colors, tints, radius, scaled, space, touch }) =>
	StyleSheet.create({
		sidebar: { width: 216, backgroundColor: colors.card },
		wide: { width: scaled(220) },
		groups: { padding: space.md, gap: space.md },
		title: { padding: space.md },
		entry: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			minHeight: touch,
			paddingHorizontal: space.md - 3,
			paddingVertical: space.xs,
			borderRadius: radius.sm,
			borderLeftWidth: 3,
			borderColor: colors.card,
		},
		chosen: { borderColor: colors.brand, backgroundColor: tints.brand },
	});
