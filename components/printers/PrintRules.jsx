import { printersServing } from "@passbell/domain/printing/mappings.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import { useState } from "react";
import { useList } from "../../hooks/useList.js";
import { usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { Button, Chip, Heading, ListRow } from "../ui/index.js";
import MappingDialog from "./MappingDialog.jsx";
import { ruleTitle, TRIGGER_LOOKS } from "./wording.js";

/** The web admin's auto-print rules, each with the printers that serve it here. */
export default function PrintRules() {
	const { rules } = usePrinting();
	const { data } = useList(rules);
	const [editedStation, setEditedStation] = useState(null);

	return (
		<>
			<Heading title="Auto-print rules" size="lg">
				<Chip icon="lock-closed" label="Set in the web admin" />
			</Heading>
			{!data && <NotLoaded list={rules} what="rules" />}
			<OutOfDateBanner inset list={rules} what="rules" />
			{data?.rules.length === 0 && (
				<ListRow
					icon="flash-off-outline"
					tone="muted"
					title="No rules yet"
					detail="Until one is added in the web admin, tickets print only with Reprint."
				/>
			)}
			{data?.rules.map((rule) => (
				<RuleRow key={rule.id} rule={rule} onMap={() => setEditedStation(stationOf(rule))} />
			))}
			{editedStation && (
				<MappingDialog station={editedStation} onClose={() => setEditedStation(null)} />
			)}
		</>
	);
}

function RuleRow({ rule, onMap }) {
	const setup = usePrintSetup();
	const station = stationOf(rule);
	const names = printersServing(station, setup)
		.map(({ name }) => name)
		.join(" and ");
	const action = names ? "Change" : "Choose printer";

	return (
		<ListRow
			icon={TRIGGER_LOOKS[rule.trigger].icon}
			title={ruleTitle(rule)}
			chip={!names && <Chip label="Not mapped" icon="warning" tone="brand" />}
			detail={
				names
					? `Printer ID “${station}” prints on ${names}`
					: `No printer here has the ID “${station}”, so this rule is skipped.`
			}
		>
			{setup.printers.length > 0 && (
				<Button label={action} aria-label={`${action} for ${station}`} onPress={onMap} />
			)}
		</ListRow>
	);
}
