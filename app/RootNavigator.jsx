import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SetupScreen, SignInScreen, TenantPickerScreen } from "../components/screens/index.js";
import { useSession } from "../hooks/useTablet.js";
import { useTheme } from "../hooks/useTheme.js";
import { useWorkspace } from "../hooks/useWorkspace.js";
import MainTabs from "./MainTabs.jsx";

const Stack = createNativeStackNavigator();

export default function RootNavigator() {
	const { colors } = useTheme();
	const workspace = useWorkspace();
	const hasApiUrl = useSession((session) => session.apiUrl !== null);
	const isSignedIn = useSession((session) => session.token !== null);
	const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

	return (
		<NavigationContainer theme={theme}>
			<Stack.Navigator
				initialRouteName={hasApiUrl ? undefined : "Setup"}
				screenOptions={{ headerShown: false, animation: "fade" }}
			>
				{workspace && <Stack.Screen name="Main" component={MainTabs} />}
				{isSignedIn ? (
					<Stack.Screen name="TenantPicker" component={TenantPickerScreen} />
				) : (
					<>
						<Stack.Screen name="SignIn" component={SignInScreen} />
						<Stack.Screen name="Setup" component={SetupScreen} />
					</>
				)}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
