/** The product editor's foot, which follows the whole form. */
import { useWatch } from "react-hook-form";
import { draftMargins } from "@awning/core/catalogue/draftMargins.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { marginWords } from "./wording.js";
import SaveBar from "./SaveBar.jsx";

export default function ProductFooter({ form }) {
	const rows = draftMargins(useRecords("recipe", "item"), useWatch({ control: form.control }));
	const { cost, margin, tone } = marginWords(rows, useFormat());
	return <SaveBar form={form} headline={margin} tone={tone} caption={cost} />;
}
