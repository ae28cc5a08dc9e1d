import { useController } from "react-hook-form";
import Field from "./Field.jsx";
import Input from "./Input.jsx";

/** A labelled text box for the field `name` of a react-hook-form `control`. */
export default function TextField({ control, name, label, hint, style, ...inputProps }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name });

	return (
		<Field label={label} hint={hint} error={error?.message} style={style}>
			<Input
				ref={ref}
				aria-label={label}
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
				isInvalid={Boolean(error)}
				{...inputProps}
			/>
		</Field>
	);
}
