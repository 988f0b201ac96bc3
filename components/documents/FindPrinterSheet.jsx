/** Searches for Bluetooth printers, and makes the chosen one this phone's. */
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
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
				<Spinner large label="Searching" />
				<Text tone="secondary">Looking for printers nearby…</Text>
			</Stack>
		);
	}
	if (devices.length === 0) {
		return (
			<EmptyState
				icon="bluetooth-outline"
				title="No printer was found"
				message="Switch it on, bring it near, and disconnect it from any other phone. It must have Bluetooth Low Energy (BLE)."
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
			label="Search again"
			disabled={isPending}
			onPress={() => search()}
		/>
	);
	return (
		<Sheet title="Choose a printer" footer={footer} onClose={onClose}>
			<Found devices={data} error={error} onChoose={choose} />
		</Sheet>
	);
}
