import Ionicons from "@expo/vector-icons/Ionicons.js";
import { useTheme } from "../../hooks/useTheme.js";

export default function Icon({ name, size = "lg", tone = "text" }) {
	const theme = useTheme();
	return (
		<Ionicons name={name} size={theme.fontSize[size]} color={theme.colors[tone]} aria-hidden />
	);
}
