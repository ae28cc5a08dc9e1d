import { tenantSearch } from "@passbell/domain/tenantSearch.js";
import { useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { counted } from "../../constants/wording.js";
import { useTenants } from "../../hooks/useTenants.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Banner, Button, Caption, EmptyState, Loading } from "../ui/index.js";
import TenantRow from "./TenantRow.jsx";

export default function TenantList({ query, isOffline }) {
	const styles = useStyles(createStyles);
	const { tenants, isLoading, error, retry } = useTenants({ isOffline });
	const search = useMemo(() => tenantSearch(tenants), [tenants]);
	const matches = search(query);
	const progress = <Loading what="restaurants" error={error} onRetry={retry} />;
	// A switch erases the board that is cached, and with no server nothing would take its place.
	const problem = isOffline ? "Offline — switching needs a connection" : error?.message;

	if (matches.length === 0 && (isLoading || error)) return progress;
	if (matches.length === 0) {
		return (
			<EmptyState
				icon="search"
				title="No restaurant matches"
				message="Check the spelling, or type less of the name."
			/>
		);
	}
	return (
		<>
			{problem && (
				<Banner inset icon="cloud-offline" message={problem}>
					{!isOffline && <Button label="Try again" onPress={retry} />}
				</Banner>
			)}
			<FlatList
				// A new search starts from the top of its matches.
				key={query}
				data={matches}
				renderItem={({ item }) => <TenantRow tenant={item} canSwitch={!problem} />}
				ListHeaderComponent={
					<Caption accessibilityLiveRegion="polite">
						{counted(matches.length, "restaurant")}
					</Caption>
				}
				ListFooterComponent={isLoading ? progress : null}
				windowSize={5}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				style={styles.list}
				contentContainerStyle={styles.rows}
			/>
		</>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		list: { flex: 1 },
		rows: { gap: space.sm, paddingBottom: space.xl },
	});
