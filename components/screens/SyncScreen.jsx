/** Behind the pending badge: what is waiting, what was turned down and when the last sync was. */
import { useAction } from "../../hooks/useAction.js";
import { useIsOffline } from "../../hooks/useBusiness.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSyncStatus } from "../../hooks/useSyncStatus.js";
import useSyncStore, { dismissSetbacks, syncNow } from "../../src/stores/useSyncStore.js";
import CommandRow from "../sync/CommandRow.jsx";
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
} from "../ui/index.js";

function Overview() {
	const { pending, setbacks, lastSyncAt, error } = useSyncStore();
	const [format, status, isOffline] = [useFormat(), useSyncStatus(), useIsOffline()];
	return (
		<Stack gap="md">
			<Card gap="sm">
				<Row justify="between">
					<Text variant="subtitle">This phone</Text>
					<Pill {...status} />
				</Row>
				<LedgerRow label="Last sync" value={lastSyncAt ? format.moment(lastSyncAt) : "Not yet"} />
				<LedgerRow label="Waiting to send" value={format.number(pending.length)} />
				<LedgerRow label="Turned down or held" value={format.number(setbacks.length)} />
			</Card>
			{isOffline ? (
				<Notice
					tone="info"
					icon="cloud-offline-outline"
					message="Keep selling. Everything is saved on this phone, and goes out by itself when the server can be reached."
				/>
			) : null}
			{error && error.code !== "unreachable" ? (
				<Notice tone="error" message={error.message} />
			) : null}
		</Stack>
	);
}

export default function SyncScreen() {
	const pending = useSyncStore((state) => state.pending);
	const setbacks = useSyncStore((state) => state.setbacks);
	const [sync, isSyncing] = useAction(syncNow);
	const [dismiss] = useAction((chosen) => dismissSetbacks(chosen.map(({ command }) => command.id)));
	const footer = (
		<Row gap="sm">
			{setbacks.length > 1 ? (
				<Button grow variant="secondary" label="Dismiss all" onPress={() => dismiss(setbacks)} />
			) : null}
			<Button grow icon="sync" label="Sync now" busy={isSyncing} onPress={sync} />
		</Row>
	);
	return (
		<Screen scroll={false} footer={footer}>
			<List
				grouped
				data={[...setbacks, ...pending.map((command) => ({ command }))]}
				keyExtractor={({ command, status }) => `${command.id} ${status}`}
				renderItem={({ item }) => <CommandRow {...item} onDismiss={() => dismiss([item])} />}
				header={<Overview />}
				empty={
					<EmptyState
						icon="cloud-done-outline"
						title="Nothing waiting"
						message="Everything from this phone has reached the server."
					/>
				}
			/>
		</Screen>
	);
}
