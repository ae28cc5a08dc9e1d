import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { useStore } from "zustand";
import { PaymentQuestion } from "../components/orders/index.js";
import {
	AwaitingPaymentScreen,
	OrdersScreen,
	ReservationsScreen,
	SalesScreen,
	SettingsScreen,
	ZonesScreen,
} from "../components/screens/index.js";
import { TopBar } from "../components/shell/index.js";
import { KeyboardSafeArea } from "../components/ui/index.js";
import { useHasAdminRights } from "../hooks/useTablet.js";
import { useWorkspace } from "../hooks/useWorkspace.js";

const Tabs = createBottomTabNavigator();

const TABS = [
	{ name: "Orders", icon: "receipt-outline", screen: OrdersScreen },
	{
		name: "Awaiting Payment",
		shortName: "Payment",
		icon: "wallet-outline",
		screen: AwaitingPaymentScreen,
	},
	{ name: "Reservations", icon: "calendar-outline", screen: ReservationsScreen },
	{ name: "Sales", icon: "stats-chart-outline", screen: SalesScreen, adminOnly: true },
	{ name: "Zones", icon: "bicycle-outline", screen: ZonesScreen, adminOnly: true },
	{ name: "Settings", icon: "settings-outline", screen: SettingsScreen },
];

export default function MainTabs({ navigation }) {
	const hasAdminRights = useHasAdminRights();
	const highlight = useStore(useWorkspace().board, (board) => board.highlight);
	const areBookingsOpen = useStore(useWorkspace().unseenBookings, (state) => state.isListOpen);
	const tabs = TABS.filter((tab) => hasAdminRights || !tab.adminOnly);

	useEffect(() => {
		if (highlight) navigation.popTo("Main", { screen: "Orders" });
	}, [highlight, navigation]);

	useEffect(() => {
		if (areBookingsOpen) navigation.popTo("Main", { screen: "Reservations" });
	}, [areBookingsOpen, navigation]);

	return (
		<KeyboardSafeArea edges={["left", "right", "bottom"]}>
			<Tabs.Navigator
				screenOptions={{ headerShown: false, tabBarPosition: "top" }}
				tabBar={(bar) => (
					<TopBar
						tabs={tabs}
						currentTab={bar.state.routes[bar.state.index].name}
						onChangeTab={(name) => bar.navigation.navigate(name, undefined, { merge: true })}
					/>
				)}
			>
				{tabs.map(({ name, screen }) => (
					<Tabs.Screen key={name} name={name} component={screen} />
				))}
			</Tabs.Navigator>
			<PaymentQuestion />
		</KeyboardSafeArea>
	);
}
