import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

// Not read from the store, as every text and icon would then hold a subscription of its own.
export const ThemeContext = createContext(null);

export function useTheme() {
	return use(ThemeContext);
}

const sheetsByTheme = new Map();

/** The StyleSheet that `createStyles(theme)` returns, built once and shared by all instances. */
export function useStyles(createStyles) {
	const theme = useTheme();
	if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new Map());
	const sheets = sheetsByTheme.get(theme);
	if (!sheets.has(createStyles)) sheets.set(createStyles, createStyles(theme));
	return sheets.get(createStyles);
}

/** Whether the window has room for a layout that needs this width at the standard text size. */
export function useHasRoom(width) {
	const theme = useTheme();
	return useWindowDimensions().width >= theme.scaled(width);
}

/** A small tablet in landscape, where every line of height counts. */
export function useIsShort() {
	const theme = useTheme();
	return useWindowDimensions().height < theme.scaled(700);
}

export function useIsLandscape() {
	const { width, height } = useWindowDimensions();
	return width > height;
}
