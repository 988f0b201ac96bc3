/** Asks which day a sales file without dates is for, offering the one in its name. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { DateField, Screen } from "../ui/index.js";
import ColumnsButton from "./ColumnsButton.jsx";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

export default function DayQuestion({ flow }) {
	const { message, suggestion } = flow.question;
	const today = useToday();
	const [day, setDay] = useState(suggestion);
	const submit = () => flow.answer({ day });
	return (
		<Screen footer={<StepButtons flow={flow} disabled={!day} onPress={submit} />}>
			<StepHeading file={flow.file} title={message} message={t("importing.ask.dayHint")} />
			<DateField
				label={t("importing.sales.day")}
				value={day}
				max={today}
				hint={day && day === suggestion ? t("importing.ask.dayFromTitle") : null}
				onChange={setDay}
			/>
			<ColumnsButton flow={flow} />
		</Screen>
	);
}
