import { eachNameOnce, searchAmong } from "@passbell/domain/dishes/catalogue.js";
import { isSameName } from "@passbell/domain/names.js";
import { useMemo } from "react";
import { useSoldOut } from "../../hooks/useDishes.js";
import { useList } from "../../hooks/useList.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded } from "../lists/index.js";
import StockList from "./StockList.jsx";

/** The dishes and modifiers of the last 30 days that match, and then the typed name itself. */
export default function FoundDishes({ typed }) {
	const { catalogue } = useWorkspace().dishes;
	const { data } = useList(catalogue);
	const soldOut = useSoldOut();
	const search = useMemo(() => searchAmong(data ? entriesIn(data, soldOut) : []), [data, soldOut]);
	if (!data) return <NotLoaded list={catalogue} what="dishes" />;

	const found = search(typed);
	const isKnown = found.some(({ name }) => isSameName(name, typed));
	const asTyped = { name: typed, detail: "As typed. Only this whole name will match." };
	return <StockList entries={isKnown ? found : [...found, asTyped]} />;
}

function entriesIn({ dishes, modifiers }, soldOut) {
	return eachNameOnce([
		...dishes.map(({ name, category }) => ({ name, detail: category })),
		...modifiers.map(({ name }) => ({ name, detail: "Modifier" })),
		...soldOut,
	]);
}
