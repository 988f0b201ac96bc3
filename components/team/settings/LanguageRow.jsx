/** This phone's language. Each is listed by its own name, so that its speakers can find it. */
import { useState } from "react";
import { LANGUAGES } from "@awning/core/language/languages.js";
import { t, wordsFor } from "@awning/core/language/messages.js";
import useAppearanceStore from "../../../src/stores/useAppearanceStore.js";
import { ListRow, PickSheet } from "../../ui/index.js";

const nameOf = (language) =>
	language ? wordsFor({ language }).t("language.ownName") : t("language.followPhone");

export default function LanguageRow() {
	const { language, setLanguage } = useAppearanceStore();
	const [isChoosing, setIsChoosing] = useState(false);
	return (
		<>
			<ListRow
				icon="language-outline"
				title={t("language.title")}
				subtitle={nameOf(language)}
				onPress={() => setIsChoosing(true)}
			/>
			{isChoosing ? (
				<PickSheet
					title={t("language.title")}
					options={[null, ...Object.keys(LANGUAGES)].map((value) => ({
						value,
						label: nameOf(value),
					}))}
					value={language}
					onPick={setLanguage}
					onClose={() => setIsChoosing(false)}
				/>
			) : null}
		</>
	);
}
