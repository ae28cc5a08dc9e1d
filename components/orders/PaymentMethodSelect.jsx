import { PAYMENT_METHODS } from "@passbell/domain/money.js";
import { PAYMENT_METHOD_LABELS } from "../../constants/orderLabels.js";
import { Select } from "../ui/index.js";

/** Starts on no method, so that cash is never recorded just because it came first. */
export default function PaymentMethodSelect({
	label = "Payment method",
	methods = PAYMENT_METHODS,
	value,
	onChange,
}) {
	const options = [
		{ value: null, label: "Choose a method" },
		...methods.map((method) => ({ value: method, label: PAYMENT_METHOD_LABELS[method] })),
	];
	return <Select label={label} options={options} value={value} onChange={onChange} />;
}
