import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { themeFor } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { useTablet } from "../../hooks/useTablet.js";
import { Heading, Page, Text } from "../ui/index.js";
import SampleChoices from "./SampleChoices.jsx";
import ThemeSample from "./ThemeSample.jsx";

const MODE_LABELS = { dark: "Dark", light: "Light" };
const TEXT_SIZE_LABELS = { standard: "Standard", large: "Large", largest: "Largest" };

export default function AppearanceSection() {
	const { preferences } = useTablet();
	const { mode, textSize } = useStore(preferences);
	const [change] = useAction(preferences.change);

	return (
		<Page>
			<Heading title="Appearance" detail="For this tablet only" />
			<SampleChoices
				title="Theme"
				labels={MODE_LABELS}
				value={mode}
				renderSample={(option) => <ThemeSample mode={option} />}
				onChange={(option) => change({ mode: option })}
			/>
			<SampleChoices
				title="Text size"
				labels={TEXT_SIZE_LABELS}
				value={textSize}
				renderSample={(option) => <TextSample theme={themeFor({ mode, textSize: option })} />}
				onChange={(option) => change({ textSize: option })}
			/>
		</Page>
	);
}

function TextSample({ theme }) {
	return (
		<Text weight="bold" style={[styles.sample, { fontSize: theme.fontSize.xl }]}>
			Aa
		</Text>
	);
}

const styles = StyleSheet.create({
	sample: { lineHeight: 56, textAlign: "center" },
});
