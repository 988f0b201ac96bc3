/** An opening or closing count: what is expected beside what is there. */
import { useLayoutEffect, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { COUNT_KINDS } from "@awning/core/stock/stock.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import {
	useCountDraft,
	useCountKind,
	useCountRows,
	useLeftOverIds,
} from "../../../hooks/stock/useStockCount.js";
import { toast } from "../../../src/stores/useToastStore.js";
import { tableOptions } from "../../../utils/options.js";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import HeaderLinks from "../../navigation/HeaderLinks.jsx";
import CountLineSheet from "../../stock/CountLineSheet.jsx";
import CountRow from "../../stock/CountRow.jsx";
import LeftOverCount from "../../stock/LeftOverCount.jsx";
import {
	Button,
	EmptyState,
	IconButton,
	List,
	NoMatch,
	Row,
	Screen,
	SearchField,
	Segments,
	Stack,
	Text,
} from "../../ui/index.js";

// These two read the draft themselves, so that a tap on a stepper doesn't draw the list again.
function KindChoice({ locationId }) {
	const { kind, setKind } = useCountKind(locationId);
	return (
		<Segments
			label={t("count.kindLabel")}
			options={tableOptions(COUNT_KINDS)}
			value={kind}
			onChange={setKind}
		/>
	);
}

function SaveBar({ locationId, isClosed, onSaved }) {
	const format = useFormat();
	const { size, startedAt, save, isSaving, startOver } = useCountDraft(locationId);
	return (
		<>
			<Text variant="caption" tone="secondary" align="center">
				{startedAt
					? t("count.startedAt", { when: format.moment(startedAt) })
					: t("count.blanksStay")}
			</Text>
			<Row>
				<IconButton
					filled
					icon="trash-outline"
					label={t("count.startOver.label")}
					disabled={size === 0}
					onPress={startOver}
				/>
				<Button
					grow
					label={size > 0 ? t("count.saveItems", { count: size }) : t("count.save")}
					disabled={size === 0 || isClosed}
					busy={isSaving}
					onPress={() => save(onSaved)}
				/>
			</Row>
		</>
	);
}

export default function StockCountScreen({ navigation }) {
	const { location, closedReason } = useLocation();
	const { query, setQuery, rows } = useCountRows(location.id);
	const leftOverIds = useLeftOverIds(location.id);
	const isClosed = Boolean(closedReason);
	const [opened, setOpened] = useState(null);
	useLayoutEffect(() => {
		const links = [{ route: "PastCounts", label: t("screens.pastCounts"), icon: "time-outline" }];
		navigation.setOptions({ headerRight: ({ room }) => <HeaderLinks links={links} room={room} /> });
	}, [navigation]);

	if (leftOverIds.length > 0) {
		return <LeftOverCount locationId={location.id} itemIds={leftOverIds} isClosed={isClosed} />;
	}

	function showResult(id) {
		toast(t("count.saved"));
		navigation.replace("PastCount", { id });
	}

	const header = (
		<Stack gap="md">
			<ClosedNotice />
			<KindChoice locationId={location.id} />
			<SearchField label={t("stock.list.search")} value={query} onChange={setQuery} />
			<Text variant="caption" tone="secondary">
				{t("count.explanation", { location: location.name })}
			</Text>
		</Stack>
	);
	const empty = query ? (
		<NoMatch title={t("stock.list.noMatch")} />
	) : (
		<EmptyState icon="clipboard-outline" title={t("count.empty")} message={t("count.emptyHint")} />
	);
	const footer = <SaveBar locationId={location.id} isClosed={isClosed} onSaved={showResult} />;
	const hasItems = rows.length > 0 || query !== "";

	return (
		<Screen scroll={false} footer={hasItems && footer}>
			<List
				gap="none"
				data={rows}
				initialNumToRender={7}
				// Android would take the keyboard away from a field that is clipped out of sight.
				removeClippedSubviews={false}
				keyExtractor={(row) => row.item.id}
				renderItem={({ item: row }) => (
					<CountRow {...row} locationId={location.id} onOpen={setOpened} />
				)}
				header={hasItems && header}
				empty={empty}
			/>
			{opened ? (
				<CountLineSheet item={opened} locationId={location.id} onClose={() => setOpened(null)} />
			) : null}
		</Screen>
	);
}
