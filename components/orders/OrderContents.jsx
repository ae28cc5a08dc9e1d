import { WithAside } from "../ui/index.js";
import Basket from "./Basket.jsx";
import CustomerPanel from "./CustomerPanel.jsx";
import Timeline from "./Timeline.jsx";

/** An order's items, customer and timeline. Children go between the last two. */
export default function OrderContents({ order, children }) {
	const aside = (
		<>
			<CustomerPanel basket={order} />
			{children}
			<Timeline order={order} />
		</>
	);

	return (
		<WithAside aside={aside}>
			<Basket basket={order} />
		</WithAside>
	);
}
