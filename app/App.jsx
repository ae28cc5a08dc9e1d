import { useFonts } from "expo-font";
import { useEffect } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { LockGate } from "../components/lock/index.js";
import { CrashScreen, TabletRequiredScreen } from "../components/screens/index.js";
import { DialogLayer, Toasts } from "../components/ui/index.js";
import { FONT_FILES } from "../constants/fonts.js";
import { themeFor } from "../constants/theme.js";
import { useIsTabletSized } from "../hooks/useIsTabletSized.js";
import { TabletContext, useSession, useTablet } from "../hooks/useTablet.js";
import { ThemeContext, useStyles } from "../hooks/useTheme.js";
import { WorkspaceContext } from "../hooks/useWorkspace.js";
import RootNavigator from "./RootNavigator.jsx";
import SystemBars from "./SystemBars.jsx";

/** The root component for a tablet from `createTablet`. */
export function createApp(tablet) {
	return function App() {
		const theme = useStore(tablet.preferences, themeFor);

		return (
			<TabletContext value={tablet}>
				<ThemeContext value={theme}>
					<Frame />
				</ThemeContext>
			</TabletContext>
		);
	};
}

function Frame() {
	const styles = useStyles(createStyles);

	return (
		<GestureHandlerRootView style={styles.frame}>
			<SafeAreaProvider>
				<SystemBars />
				<ErrorBoundary FallbackComponent={CrashScreen}>
					<StartUp />
				</ErrorBoundary>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

function StartUp() {
	const tablet = useTablet();
	const { showBoundary } = useErrorBoundary();
	const isStarted = useStore(tablet.current, (current) => current.isStarted);
	const isTabletSized = useIsTabletSized();
	const [hasFonts, fontError] = useFonts(FONT_FILES);

	useEffect(() => {
		tablet.start().catch(showBoundary);
	}, [tablet, showBoundary]);

	if (fontError) throw fontError;
	if (!isStarted || !hasFonts) return null;
	if (!isTabletSized) return <TabletRequiredScreen />;
	return (
		<LockGate>
			<Screens />
			<Toasts />
		</LockGate>
	);
}

function Screens() {
	const workspace = useStore(useTablet().current, (current) => current.workspace);
	const userId = useSession((session) => session.userId);

	// The key drops every screen and dialog of the last login or workspace in a single render.
	return (
		<WorkspaceContext key={`${userId} ${workspace?.key}`} value={workspace}>
			<DialogLayer>
				<RootNavigator />
			</DialogLayer>
		</WorkspaceContext>
	);
}

const createStyles = ({ colors }) =>
	StyleSheet.create({
		frame: { flex: 1, backgroundColor: colors.page },
	});
