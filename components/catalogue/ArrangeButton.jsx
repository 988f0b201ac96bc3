/** Opens a sheet that puts a form's `rows` in order, once there are two of them. */
import { useState } from "react";
import { Button } from "../ui/index.js";
import ArrangeSheet from "./ArrangeSheet.jsx";

export default function ArrangeButton({ label, rows, onChange }) {
	const [isOpen, setOpen] = useState(false);
	if (rows.length < 2) return null;
	return (
		<>
			<Button
				compact
				variant="ghost"
				icon="swap-vertical"
				label={label}
				onPress={() => setOpen(true)}
			/>
			{isOpen ? (
				<ArrangeSheet
					title={label}
					rows={rows}
					onChange={onChange}
					onClose={() => setOpen(false)}
				/>
			) : null}
		</>
	);
}
