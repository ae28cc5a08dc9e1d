import { PAYMENT_METHODS } from "@passbell/domain/money.js";
import { PAYMENT_METHOD_LABELS } from "../../constants/orderLabels.js";
import { Select } from "../ui/index.js";

const OPTIONS = [
	{ value: null, label: "Choose a method" },
	...PAYMENT_METHODS.map((method) => ({ value: method, label: PAYMENT_METHOD_LABELS[method] })),
];

/** Starts on no method, so that cash is never recorded just because it came first. */
export default function PaymentMethodSelect({ value, onChange }) {
	return <Select label="Payment method" options={OPTIONS} value={value} onChange={onChange} />;
}
