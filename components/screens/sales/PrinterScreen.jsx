/** This phone's receipt printer, what it prints at each sale, and what failed to print. */
import { useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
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

const WIDTHS = translated(
	Object.keys(PAPER_COLUMNS).map((width) => ({
		value: Number(width),
		label: phrase("selling.printer.width", { width }),
	})),
);

function PrinterSettings({ onSearch }) {
	const settings = usePrinterStore();
	const setting = (name) => ({
		value: settings[name],
		onChange: (value) => usePrinterStore.setState({ [name]: value }),
	});
	return (
		<>
			<RowSection title={t("selling.printer.title")}>
				<ListRow
					icon="bluetooth-outline"
					title={settings.printer.name}
					subtitle={t("selling.printer.chooseAnother")}
					onPress={onSearch}
				/>
			</RowSection>
			<FieldFrame label={t("selling.printer.paperWidth")}>
				<ChipGroup
					wrap
					label={t("selling.printer.paperWidth")}
					options={WIDTHS}
					{...setting("paper")}
				/>
			</FieldFrame>
			<RowSection title={t("selling.printer.atEachSale")}>
				<SwitchRow
					icon="receipt-outline"
					label={t("orders.receipt.title")}
					{...setting("printsReceipts")}
				/>
				<SwitchRow
					icon="restaurant-outline"
					label={t("selling.printer.kitchenTicket")}
					hint={t("selling.printer.kitchenTicketHint")}
					{...setting("printsTickets")}
				/>
			</RowSection>
			<Button
				variant="secondary"
				icon="print-outline"
				label={t("selling.printer.test")}
				onPress={() => printDocument(testSlip)}
			/>
			<Button
				variant="ghost"
				label={t("selling.printer.forget")}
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
					title={t("selling.printer.none")}
					message={t("selling.printer.about")}
					action={{ label: t("selling.printer.find"), onPress: search }}
				/>
			)}
			{isSearching ? <FindPrinterSheet onClose={() => setSearching(false)} /> : null}
		</Screen>
	);
}
