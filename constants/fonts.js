import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold/index.js";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium/index.js";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold/index.js";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold/index.js";
import Ionicons from "@expo/vector-icons/Ionicons.js";

export const FONT_FILES = {
	Fraunces_700Bold,
	Inter_500Medium,
	Inter_600SemiBold,
	Inter_700Bold,
	...Ionicons.font,
};

// Android picks a bundled font by family name alone, so each weight is its own family.
export const FONT_FAMILIES = {
	regular: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
	display: "Fraunces_700Bold",
};
