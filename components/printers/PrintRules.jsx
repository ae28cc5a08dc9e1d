import { hasLostItsPrinter, printersServing } from "@passbell/domain/printing/mappings.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useList } from "../../hooks/useList.js";
import { usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { Button, Chip, Heading, ListRow } from "../ui/index.js";
import MappingDialog from "./MappingDialog.jsx";
import { ruleItems, ruleTitle, TRIGGER_LOOKS } from "./wording.js";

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
	const isMapped = printersServing(station, setup).length > 0;
	const action = isMapped ? "Change" : "Choose printer";

	return (
		<ListRow
			icon={TRIGGER_LOOKS[rule.trigger].icon}
			title={ruleTitle(rule)}
			chip={!isMapped && <Chip label="Not mapped" icon="warning" tone="brand" />}
			detail={[ruleItems(rule), whereItPrints(station, setup)].filter(Boolean).join("\n")}
		>
			{hasLostItsPrinter(station, setup) && <SkipButton station={station} />}
			{setup.printers.length > 0 && (
				<Button label={action} aria-label={`${action} for ${station}`} onPress={onMap} />
			)}
		</ListRow>
	);
}

function SkipButton({ station }) {
	const { setup } = usePrinting();
	const [skip, isSaving] = useAction(() => setup.map(station, []));
	return <Button label="Skip" aria-label={`Skip ${station}`} busy={isSaving} onPress={skip} />;
}

function whereItPrints(station, setup) {
	const names = printersServing(station, setup).map(({ name }) => name);
	if (names.length > 0) return `Printer ID “${station}” prints on ${names.join(" and ")}`;
	return hasLostItsPrinter(station, setup)
		? `The printer for “${station}” was deleted. Its tickets wait for another.`
		: `No printer here has the ID “${station}”, so this rule is skipped.`;
}
