/** This phone's receipt printer, what it prints at each sale, and what failed to print. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { PAPER_COLUMNS } from "../../../src/documents/escPos.js";
import { testSlip } from "../../../src/documents/receipt.js";
import usePrinterStore from "../../../src/stores/usePrinterStore.js";
import { printDocument } from "../../../src/stores/usePrintStore.js";
import FindPrinterSheet from "../../documents/FindPrinterSheet.jsx";
import PrintJobs from "../../documents/PrintJobs.jsx";
import {
	Button,
	ChipGroup,
	EmptyState,
	FieldFrame,
	ListRow,
	RowSection,
	Screen,
	SwitchRow,
} from "../../ui/index.js";

const WIDTHS = Object.keys(PAPER_COLUMNS).map((width) => ({
	value: Number(width),
	label: `${width} mm`,
}));

function PrinterSettings({ onSearch }) {
	const settings = usePrinterStore();
	const setting = (name) => ({
		value: settings[name],
		onChange: (value) => usePrinterStore.setState({ [name]: value }),
	});
	return (
		<>
			<RowSection title="This phone's printer">
				<ListRow
					icon="bluetooth-outline"
					title={settings.printer.name}
					subtitle="Choose another"
					onPress={onSearch}
				/>
			</RowSection>
			<FieldFrame label="Paper width">
				<ChipGroup wrap label="Paper width" options={WIDTHS} {...setting("paper")} />
			</FieldFrame>
			<RowSection title="Print at each sale">
				<SwitchRow icon="receipt-outline" label="Receipt" {...setting("printsReceipts")} />
				<SwitchRow
					icon="restaurant-outline"
					label="Kitchen ticket"
					hint="If there is something to make"
					{...setting("printsTickets")}
				/>
			</RowSection>
			<Button
				variant="secondary"
				icon="print-outline"
				label="Print a test"
				onPress={() => printDocument(testSlip)}
			/>
			<Button
				variant="ghost"
				label="Forget this printer"
				onPress={() => usePrinterStore.setState({ printer: null })}
			/>
		</>
	);
}

export default function PrinterScreen() {
	const { printers } = useServices();
	const hasPrinter = usePrinterStore(({ printer }) => Boolean(printer));
	const [isSearching, setSearching] = useState(false);
	const search = () => setSearching(true);
	if (!printers) {
		return (
			<Screen>
				<EmptyState
					icon="print-outline"
					title={t("browser.noPrinter.title")}
					message={t("browser.noPrinter.message")}
				/>
			</Screen>
		);
	}
	return (
		<Screen>
			<PrintJobs />
			{hasPrinter ? (
				<PrinterSettings onSearch={search} />
			) : (
				<EmptyState
					icon="print-outline"
					title="No printer yet"
					message="Print receipts, kitchen tickets and the day's report on a 58 or 80 mm Bluetooth printer. Switch it on first."
					action={{ label: "Find a printer", onPress: search }}
				/>
			)}
			{isSearching ? <FindPrinterSheet onClose={() => setSearching(false)} /> : null}
		</Screen>
	);
}
