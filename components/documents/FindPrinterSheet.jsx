/** Searches for Bluetooth printers, and makes the chosen one this phone's. */
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import { useServices } from "../../hooks/data/useServices.js";
import usePrinterStore from "../../src/stores/usePrinterStore.js";
import {
	Button,
	EmptyState,
	ListRow,
	Notice,
	RowGroup,
	Sheet,
	Spinner,
	Stack,
	Text,
} from "../ui/index.js";

function Found({ devices, error, onChoose }) {
	if (error) return <Notice tone="error" message={error.message} />;
	if (!devices) {
		return (
			<Stack align="center" padding="xl">
				<Spinner large label={t("documents.printer.searching")} />
				<Text tone="secondary">{t("documents.printer.looking")}</Text>
			</Stack>
		);
	}
	if (devices.length === 0) {
		return (
			<EmptyState
				icon="bluetooth-outline"
				title={t("documents.printer.notFound")}
				message={t("documents.printer.notFoundHint")}
			/>
		);
	}
	return (
		<RowGroup>
			{devices.map((device) => (
				<ListRow
					key={device.id}
					icon="bluetooth-outline"
					title={device.name}
					onPress={() => onChoose(device)}
				/>
			))}
		</RowGroup>
	);
}

export default function FindPrinterSheet({ onClose }) {
	const { printers } = useServices();
	const {
		mutate: search,
		data,
		error,
		isPending,
	} = useMutation({ mutationFn: printers.search, networkMode: "always" });
	useEffect(() => search(), [search]);
	function choose(printer) {
		usePrinterStore.setState({ printer });
		onClose();
	}
	const footer = (
		<Button
			variant="secondary"
			label={t("documents.printer.searchAgain")}
			disabled={isPending}
			onPress={() => search()}
		/>
	);
	return (
		<Sheet title={t("documents.printer.choose")} footer={footer} onClose={onClose}>
			<Found devices={data} error={error} onChoose={choose} />
		</Sheet>
	);
}
