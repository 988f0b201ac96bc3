/** A day's cash box against its count, with its takings and the report to share. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useCashUp } from "../../../hooks/sales/useCashUp.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dayReportOf } from "../../../src/documents/dayReport.js";
import { printDocument } from "../../../src/stores/usePrintStore.js";
import DocumentSheet from "../../documents/DocumentSheet.jsx";
import PayOutSheet from "../../expenses/PayOutSheet.jsx";
import CashBox from "../../sales/cashUp/CashBox.jsx";
import CashEntries from "../../sales/cashUp/CashEntries.jsx";
import CashEntrySheet from "../../sales/cashUp/CashEntrySheet.jsx";
import DaySwitcher from "../../sales/cashUp/DaySwitcher.jsx";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import { Button, Card, Columns, LedgerRow, Notice, Row, Screen, Text } from "../../ui/index.js";

function Ledger({ title, rows }) {
	if (rows.length === 0) return null;
	return (
		<Card role="group" aria-label={title}>
			<Text role="heading" aria-level={2} variant="overline" tone="secondary">
				{title}
			</Text>
			{rows.map((row, index) => (
				<LedgerRow key={index} {...row} />
			))}
		</Card>
	);
}

function Day({ figures, location, onEdit }) {
	const report = dayReportOf(figures, useFormat());
	return (
		<Columns>
			<>
				<CashBox figures={figures} report={report} location={location} onEdit={onEdit} />
				<CashEntries entries={figures.entries} onEdit={onEdit} />
			</>
			<>
				<Ledger title={t("cashUp.byMethod")} rows={report.methods} />
				<Ledger title={t("common.sales")} rows={report.sales} />
				<Ledger title={t("common.tax")} rows={report.tax} />
				<Ledger title={t("common.tips")} rows={report.tips} />
			</>
		</Columns>
	);
}

export default function CashUpScreen() {
	const {
		location,
		hasAccess,
		isOpen,
		dayClosedReason,
		day,
		setDay,
		figures,
		caveat,
		history,
		reportOf,
	} = useCashUp();
	// A stored entry to correct, or just the kind of a new one.
	const [entry, edit] = useState(null);
	const [isSharing, setSharing] = useState(false);
	if (!hasAccess)
		return (
			<Screen>
				<ClosedNotice />
			</Screen>
		);
	const EntrySheet = entry?.kind === "paidOut" ? PayOutSheet : CashEntrySheet;
	const needsCount = isOpen && figures?.box.counted === null;
	const footer = figures && (
		<Row>
			{isOpen ? (
				<Button
					grow
					variant={needsCount ? "primary" : "secondary"}
					label={needsCount ? t("cashUp.countCash") : t("cashUp.recount")}
					onPress={() => edit({ kind: "count" })}
				/>
			) : null}
			<Button
				grow
				variant={needsCount ? "secondary" : "primary"}
				icon="share-outline"
				label={t("cashUp.shareReport")}
				onPress={() => setSharing(true)}
			/>
		</Row>
	);
	return (
		<Screen spread footer={footer}>
			<DaySwitcher day={day} onChange={setDay} />
			<ClosedNotice />
			{dayClosedReason ? <Notice icon="lock-closed-outline" message={dayClosedReason} /> : null}
			{caveat && figures ? <Notice icon="cloud-offline-outline" message={caveat} /> : null}
			{figures ? (
				<Day figures={figures} location={location} onEdit={isOpen ? edit : null} />
			) : (
				<HistoryStatus history={history} />
			)}
			{isSharing && figures ? (
				<DocumentSheet
					title={t("cashUp.dayReport")}
					documentOf={reportOf}
					slips={[
						{
							title: t("cashUp.printReport"),
							icon: "receipt-outline",
							print: () => printDocument(reportOf),
						},
					]}
					onClose={() => setSharing(false)}
				/>
			) : null}
			{entry ? (
				<EntrySheet entry={{ locationId: location.id, day, ...entry }} onClose={() => edit(null)} />
			) : null}
		</Screen>
	);
}
