/** Ties an input to a react-hook-form field: its value, its changes and its error. */
import { useController } from "react-hook-form";
import TextField from "./TextField.jsx";

export default function FormField({ control, name, as: Input = TextField, onChange, ...rest }) {
	const {
		field: { ref, value, onChange: setValue, onBlur },
		fieldState: { error },
	} = useController({ control, name });

	function change(next) {
		setValue(next);
		onChange?.(next);
	}

	return (
		<Input
			ref={ref}
			value={value}
			onChange={change}
			onBlur={onBlur}
			error={error?.message}
			{...rest}
		/>
	);
}
