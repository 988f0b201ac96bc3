/** Asks which column holds what, with a guess and some of the file's own values for each. */
import { useState } from "react";
import { quoted } from "@awning/core/importing/csv/text.js";
import { t } from "@awning/core/language/messages.js";
import { Screen, SelectField } from "../ui/index.js";
import { IMPORT_KINDS } from "./kinds.js";
import StepButtons from "./StepButtons.jsx";
import StepHeading from "./StepHeading.jsx";

const ABSENT = "absent";

export default function ColumnsQuestion({ flow }) {
	const { file, kind, question, answer } = flow;
	const [picks, setPicks] = useState({
		...question.guesses,
		...Object.fromEntries(question.absent.map((field) => [field, ABSENT])),
	});
	const [isChecked, setIsChecked] = useState(false);
	const kinds = Object.entries(IMPORT_KINDS).map(([value, { title }]) => ({ value, label: title }));
	const options = question.columns.map(({ index, header }) => ({ value: index, label: header }));
	const columnOf = (field) => (picks[field] === ABSENT ? null : picks[field]);

	function faultOf({ field, required }) {
		if (required && picks[field] === null) return t("importing.columns.chooseOne");
		const first = question.fields.find((other) => picks[other.field] === picks[field]);
		return columnOf(field) !== null && first.field !== field
			? t("importing.columns.taken", { field: first.label })
			: null;
	}

	function optionsFor({ required, ifAbsent }) {
		if (ifAbsent) return [...options, { value: ABSENT, label: ifAbsent }];
		return required ? options : [{ value: null, label: t("importing.columns.absent") }, ...options];
	}

	function submit() {
		setIsChecked(true);
		if (question.fields.some(faultOf)) return;
		const columns = Object.fromEntries(
			question.fields.map(({ field }) => [field, columnOf(field)]),
		);
		answer({ kind, columns, checkColumns: false });
	}

	return (
		<Screen footer={<StepButtons flow={flow} onPress={submit} />}>
			<StepHeading file={file} title={t("importing.columns.title")} />
			<SelectField
				label={t("importing.columns.kind")}
				options={kinds}
				value={kind}
				onChange={(other) =>
					other !== kind && flow.revise({ kind: other, columns: {}, checkColumns: true })
				}
			/>
			{question.fields.map((entry) => (
				<SelectField
					key={entry.field}
					label={entry.label}
					options={optionsFor(entry)}
					value={picks[entry.field]}
					hint={question.columns[picks[entry.field]]?.samples.map(quoted).join(", ")}
					error={isChecked ? faultOf(entry) : null}
					onChange={(index) => setPicks({ ...picks, [entry.field]: index })}
				/>
			))}
		</Screen>
	);
}
