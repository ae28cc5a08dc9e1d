import { useController } from "react-hook-form";
import { DETAIL_LABELS } from "../../constants/changeWords.js";
import { DayButton } from "../days/index.js";
import { Field, TextField } from "../ui/index.js";

/** @param props.form from `useChangeForm` */
export default function DetailFields({ order, form }) {
	const hasAddress = order.type === "delivery" || order.address !== null;
	const hasTable = order.type === "dinein" || order.tableLabel !== null;
	const [date, setDate] = useEntry(form, "date");

	return (
		<>
			<Entry form={form} name="allergyNote" multiline />
			<Entry form={form} name="note" multiline />
			{hasAddress && <Entry form={form} name="address" multiline />}
			{hasTable && <Entry form={form} name="tableLabel" />}
			<Entry form={form} name="customerPhone" inputMode="tel" />
			<Entry
				form={form}
				name="time"
				label="Wanted at"
				placeholder="As soon as possible"
				keyboardType="numbers-and-punctuation"
				autoCapitalize="none"
				autoCorrect={false}
			/>
			<Field label="On">
				<DayButton isShort date={date} onChange={setDate} />
			</Field>
		</>
	);
}

function Entry({ form, name, label = DETAIL_LABELS[name], ...inputProps }) {
	const [value, setValue] = useEntry(form, name);
	const own = form.ownFields[name];
	return (
		<TextField
			control={form.control}
			name={name}
			label={label}
			value={value}
			onChangeText={setValue}
			// Another tablet may have put an allergy here that this entry would replace.
			hint={own && value !== own ? `Replaces: ${own}` : undefined}
			{...inputProps}
		/>
	);
}

/** `[value, setValue]` of a field that follows the order while it holds nothing different. */
function useEntry({ control, ownFields }, name) {
	const { value, onChange } = useController({ control, name }).field;
	const own = ownFields[name];
	return [value ?? own, (entered) => onChange(entered === own ? null : entered)];
}
