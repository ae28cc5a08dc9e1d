import { matchesFor } from "@passbell/domain/tenantSearch.js";
import { useMemo } from "react";
import { counted } from "../../constants/wording.js";
import { useTenants } from "../../hooks/useTenants.js";
import { Banner, Button, Caption, EmptyState, Loading, Row } from "../ui/index.js";
import TenantRows from "./TenantRows.jsx";

export default function TenantList({ query, isOffline }) {
	const { rows, now, isLoading, error, retry } = useTenants({ isOffline });
	const matches = useMemo(() => matchesFor(query, rows), [query, rows]);
	const needyCount = matches.filter(({ concerns }) => concerns.length > 0).length;
	// A switch erases the board that is cached, and with no server nothing would take its place.
	const problem = isOffline ? "Offline — switching needs a connection" : error?.message;

	// Rows drawn before their health is known would change places as a finger came down on them.
	if (isLoading && !isOffline) return <Loading what="restaurants" />;
	if (matches.length === 0 && error) {
		return <Loading what="restaurants" error={error} onRetry={retry} />;
	}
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
			<Row spread accessibilityLiveRegion="polite">
				<Caption>{counted(matches.length, "restaurant")}</Caption>
				{needyCount > 0 && (
					<Caption tone="danger">{counted(needyCount, "needs", "need")} attention</Caption>
				)}
			</Row>
			{/* A new search starts from the top of its matches. */}
			<TenantRows key={query} rows={matches} now={now} canSwitch={!problem} />
			{/* Under the rows, it moves none of them as it comes and goes. */}
			{problem && (
				<Banner inset icon="cloud-offline" message={problem}>
					{!isOffline && <Button label="Try again" onPress={retry} />}
				</Banner>
			)}
		</>
	);
}
