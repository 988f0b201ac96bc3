/** Asks for one of a few choices: a sheet, a location, tax, or how to read a doubtful date or number. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { ChoiceRow, Screen, Stack } from "../ui/index.js";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const doubtAbout = (line) => t("importing.ask.doubt", { line });

const HEADINGS = {
	sheet: ({ message }) => ({ title: message, message: t("importing.ask.sheetHint") }),
	location: ({ message }, location) => ({
		title: message,
		message: t("importing.ask.locationHint", { location: location.name }),
	}),
	tax: ({ message }) => ({
		title: message,
		message: t("importing.ask.taxHint"),
	}),
	dateOrder: ({ text, line }) => ({
		title: t("importing.ask.date", { text }),
		message: doubtAbout(line),
	}),
	decimalMark: ({ text, line }) => ({
		title: t("importing.ask.number", { text }),
		message: doubtAbout(line),
	}),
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
