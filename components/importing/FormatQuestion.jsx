/** Asks how to read a date or a number that the rest of its column doesn't settle. */
import { useState } from "react";
import { ChoiceRow, Screen, Stack } from "../ui/index.js";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const OPENINGS = { dateOrder: "Which day is", decimalMark: "How much is" };

export default function FormatQuestion({ flow }) {
	const { key, text, line, options } = flow.question;
	const [choice, setChoice] = useState(null);
	const title = `${OPENINGS[key]} ${text}?`;
	const submit = () => flow.answer({ [key]: choice });
	return (
		<Screen footer={<StepButtons flow={flow} disabled={!choice} onPress={submit} />}>
			<StepHeading
				file={flow.file}
				title={title}
				message={`Line ${line} can be read in more than one way. Your answer goes for the whole file.`}
			/>
			<Stack gap="sm" role="radiogroup" aria-label={title}>
				{options.map(({ value, label }) => (
					<ChoiceRow
						key={value}
						title={label}
						selected={value === choice}
						onPress={() => setChoice(value)}
					/>
				))}
			</Stack>
		</Screen>
	);
}
