/** Behind the pending badge: what is waiting, what was turned down and when the last sync was. */
import { useEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import { messageOf } from "@awning/core/language/stored.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRestoreReport } from "../../../hooks/data/useRestoreReport.js";
import { useSyncStatus } from "../../../hooks/data/useSyncStatus.js";
import usePhotoStore, { dismissPhotos, uploadPhotos } from "../../../src/stores/usePhotoStore.js";
import useRestoreStore from "../../../src/stores/useRestoreStore.js";
import useSyncStore, { dismissSetbacks, syncNow } from "../../../src/stores/useSyncStore.js";
import CommandRow from "../../sync/CommandRow.jsx";
import PhotoRow from "../../sync/PhotoRow.jsx";
import RestoreCard from "../../sync/RestoreCard.jsx";
import {
	Button,
	Card,
	EmptyState,
	LedgerRow,
	List,
	Notice,
	Pill,
	Row,
	Screen,
	Stack,
	Text,
} from "../../ui/index.js";

function Overview({ waiting, turnedDown }) {
	const { lastSyncAt, error, repeating } = useSyncStore();
	const format = useFormat();
	const status = useSyncStatus();
	const isOffline = useIsOffline();
	const { report } = useRestoreReport();
	useEffect(() => {
		if (report) useRestoreStore.setState({ seenAt: report.updatedAt });
	}, [report]);
	return (
		<Stack gap="md">
			<Card gap="sm">
				<Row justify="between">
					<Text variant="subtitle">{t("sync.screen.thisPhone")}</Text>
					<Pill {...status} />
				</Row>
				<LedgerRow
					label={t("sync.screen.lastSync")}
					value={lastSyncAt ? format.moment(lastSyncAt) : t("sync.screen.notYet")}
				/>
				<LedgerRow label={t("sync.screen.waiting")} value={format.number(waiting + repeating)} />
				<LedgerRow label={t("sync.screen.turnedDown")} value={format.number(turnedDown)} />
			</Card>
			{isOffline && error?.code !== "serverBehind" ? (
				<Notice tone="info" icon="cloud-offline-outline" message={t("sync.screen.keepSelling")} />
			) : null}
			{error && error.code !== "unreachable" ? (
				<Notice tone="error" message={messageOf(error)} />
			) : null}
			{report ? <RestoreCard report={report} /> : null}
		</Stack>
	);
}

export default function SyncScreen() {
	const pending = useSyncStore((state) => state.pending);
	const setbacks = useSyncStore((state) => state.setbacks);
	const photos = usePhotoStore();
	const turnedDown = [...setbacks, ...photos.refused.map((photo) => ({ photo }))];
	const waiting = [
		...pending.map((command) => ({ command })),
		...photos.waiting.map((photo) => ({ photo })),
	];
	const [sync, isSyncing] = useAction(() => syncNow().then(uploadPhotos));
	const [dismiss] = useAction(async (chosen) => {
		const commandIds = chosen.flatMap(({ command }) => command?.id ?? []);
		if (commandIds.length > 0) await dismissSetbacks(commandIds);
		await dismissPhotos(chosen.flatMap(({ photo }) => photo?.id ?? []));
	});
	function renderRow({ item }) {
		const Entry = item.photo ? PhotoRow : CommandRow;
		return <Entry {...item} onDismiss={() => dismiss([item])} />;
	}
	const footer = (
		<Row gap="sm">
			{turnedDown.length > 1 ? (
				<Button
					grow
					variant="secondary"
					label={t("sync.screen.dismissAll")}
					onPress={() => dismiss(turnedDown)}
				/>
			) : null}
			<Button grow icon="sync" label={t("sync.screen.syncNow")} busy={isSyncing} onPress={sync} />
		</Row>
	);
	return (
		<Screen scroll={false} footer={footer}>
			<List
				grouped
				data={[...turnedDown, ...waiting]}
				keyExtractor={({ photo, command, status }) => `${(photo ?? command).id} ${status}`}
				renderItem={renderRow}
				header={<Overview waiting={waiting.length} turnedDown={turnedDown.length} />}
				empty={
					<EmptyState
						icon="cloud-done-outline"
						title={t("sync.screen.empty")}
						message={t("sync.screen.emptyAdvice")}
					/>
				}
			/>
		</Screen>
	);
}
