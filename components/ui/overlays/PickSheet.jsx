/** One choice from a list, by search if it is long. With `onCreate`, a name that isn't there can be added. */
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { SPACE } from "../../../constants/scales.js";
import { createSearch, optionText } from "../../../utils/search.js";
import AddButton from "../controls/AddButton.jsx";
import ChoiceRow from "../controls/ChoiceRow.jsx";
import EmptyState from "../states/EmptyState.jsx";
import List from "../layout/List.jsx";
import ListRow from "../layout/ListRow.jsx";
import NoMatch from "../states/NoMatch.jsx";
import SearchField from "../fields/SearchField.jsx";
import Sheet from "./Sheet.jsx";
import Stack from "../layout/Stack.jsx";

const FITS_WITHOUT_SEARCH = 6;

export default function PickSheet({
	title,
	options,
	value,
	onPick,
	onCreate,
	onClose,
	asLinks,
	emptyTitle = t("ui.pick.empty"),
}) {
	const [query, setQuery] = useState("");
	const search = useMemo(() => createSearch(options, optionText), [options]);
	const name = query.trim();
	const matches = search.find(name);
	const firstMatch = matches.find(({ disabled }) => !disabled);
	const creatable = onCreate && name !== "" && !search.hasExactly(name);

	// Closing comes first, so that a handler is free to open the next sheet.
	function finish(handler, answer) {
		onClose();
		handler(answer);
	}

	const OptionRow = asLinks ? ListRow : ChoiceRow;
	const renderOption = (option) => (
		<OptionRow
			key={String(option.value)}
			title={option.label}
			subtitle={option.subtitle}
			icon={option.icon}
			trailing={option.trailing}
			disabled={option.disabled}
			selected={option.value === value}
			onPress={() => finish(onPick, option.value)}
		/>
	);

	if (!onCreate && options.length > 0 && options.length <= FITS_WITHOUT_SEARCH) {
		return (
			<Sheet title={title} onClose={onClose} gap="sm">
				{options.map(renderOption)}
			</Sheet>
		);
	}

	const empty = name ? (
		<NoMatch />
	) : (
		<EmptyState title={emptyTitle} message={onCreate && t("ui.pick.createHint")} />
	);

	return (
		<Sheet title={title} onClose={onClose} scroll={false} padded={false} gap="none">
			<Stack style={styles.search}>
				<SearchField
					value={query}
					onChange={setQuery}
					onEnter={firstMatch && (() => finish(onPick, firstMatch.value))}
					placeholder={onCreate ? t("ui.pick.searchOrCreate") : t("ui.search")}
				/>
				{creatable ? (
					<AddButton label={t("ui.pick.create", { name })} onPress={() => finish(onCreate, name)} />
				) : null}
			</Stack>
			{/* A search starts at its first match, however far the list was scrolled. */}
			<List
				key={Boolean(name)}
				data={matches}
				keyExtractor={(option) => String(option.value)}
				empty={empty}
				renderItem={({ item }) => renderOption(item)}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg } });
