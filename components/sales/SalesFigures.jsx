import { averageOrderValue } from "@passbell/domain/sales.js";
import { useMoney, useTenant } from "../../hooks/useWorkspace.js";
import { Row } from "../ui/index.js";
import FigureCard from "./FigureCard.jsx";

export default function SalesFigures({ gross, count }) {
	const money = useMoney();
	const locale = useTenant((tenant) => tenant.locale);
	const average = averageOrderValue(gross, count);

	return (
		<Row gap="md" wrap>
			<FigureCard icon="cash-outline" label="Gross" value={money(gross)} />
			<FigureCard icon="receipt-outline" label="Orders" value={count.toLocaleString(locale)} />
			<FigureCard icon="pricetag-outline" label="Average order" value={money(average)} />
		</Row>
	);
}
