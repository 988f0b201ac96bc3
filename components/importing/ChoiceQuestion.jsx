/** Asks for one of a few choices: a sheet, a location, tax, or how to read a doubtful date or number. */
import { useState } from "react";
import { useLocation } from "../../hooks/account/useLocation.js";
import { ChoiceRow, Screen, Stack } from "../ui/index.js";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const doubtAbout = (line) =>
	`Line ${line} can be read in more than one way. Your answer goes for the whole file.`;

const HEADINGS = {
	sheet: ({ message }) => ({ title: message, message: "You can bring in the others afterwards." }),
	location: ({ message }, location) => ({
		title: message,
		message: `This file covers more than one. The rows that you choose go to ${location.name}.`,
	}),
	tax: ({ message }) => ({
		title: message,
		message: "This file has tax rates that you haven't set up. Your answer goes for all of them.",
	}),
	dateOrder: ({ text, line }) => ({ title: `Which day is ${text}?`, message: doubtAbout(line) }),
	decimalMark: ({ text, line }) => ({ title: `How much is ${text}?`, message: doubtAbout(line) }),
};

export default function ChoiceQuestion({ flow }) {
	const { key, options } = flow.question;
	const { location } = useLocation();
	const [choice, setChoice] = useState(null);
	const { title, message } = HEADINGS[key](flow.question, location);
	const submit = () => flow.answer({ [key]: choice });
	return (
		<Screen footer={<StepButtons flow={flow} disabled={!choice} onPress={submit} />}>
			<StepHeading file={flow.file} title={title} message={message} />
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
