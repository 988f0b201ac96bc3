/** What can be done on a purchase's or run's page: edit it, undo it, or start another like it. */
import { useNavigation, useRoute } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import useSyncStore from "../../../src/stores/useSyncStore.js";
import { Button, Row } from "../../ui/index.js";

/** `sheet` is its form. `onLocked` takes every tap when the plan allows none of these. */
export default function RecordActions({ record, reversal, labels, sheet: Form, onLocked }) {
	const navigation = useNavigation();
	const route = useRoute();
	const { closedReason } = useLocation();
	const [opened, open] = useState(null);
	useLayoutEffect(() => {
		const edit = (
			<Button variant="ghost" label={t("common.edit")} onPress={onLocked ?? (() => open("edit"))} />
		);
		navigation.setOptions({ headerRight: () => (reversal.canUndo ? edit : null) });
	}, [navigation, onLocked, reversal.canUndo]);

	// A record that is older than the phone's history has no page until it has synced.
	function show(id) {
		const isHere = useSyncStore.getState().records.get(reversal.kind, id);
		if (isHere) navigation.replace(route.name, { id });
		else navigation.setParams({ awaitedId: id });
	}
	const { replacedById } = record;
	const hasArrived = Boolean(replacedById) && replacedById === route.params.awaitedId;
	useLayoutEffect(() => {
		if (hasArrived) navigation.replace(route.name, { id: replacedById });
	}, [hasArrived, navigation, route.name, replacedById]);

	if (replacedById) {
		const showEdit = () => navigation.replace(route.name, { id: replacedById });
		return <Button label={t("supply.record.seeEdited")} onPress={showEdit} />;
	}
	return (
		<Row wrap>
			{reversal.canUndo ? (
				<Button
					grow
					compact
					variant="danger"
					label={labels.undo}
					onPress={onLocked ?? reversal.undo}
				/>
			) : null}
			<Button
				grow
				compact
				variant={record.undone ? "primary" : "secondary"}
				label={record.undone ? t("supply.record.enterAgain") : labels.repeat}
				disabled={Boolean(closedReason)}
				onPress={onLocked ?? (() => open("repeat"))}
			/>
			{opened ? (
				<Form like={record} isEdit={opened === "edit"} onSaved={show} onClose={() => open(null)} />
			) : null}
		</Row>
	);
}
