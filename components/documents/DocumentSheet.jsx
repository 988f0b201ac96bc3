/** Shares or prints a receipt or a report. */
import { t } from "@awning/core/language/messages.js";
import { useDocumentActions } from "../../hooks/documents/useDocumentActions.js";
import { useAction } from "../../hooks/forms/useAction.js";
import usePrinterStore from "../../src/stores/usePrinterStore.js";
import { ListRow, RowGroup, Sheet } from "../ui/index.js";

/** `slips` are `{ title, icon, print }`: what is offered once the phone has a receipt printer. */
export default function DocumentSheet({ title, documentOf, slips = [], onClose }) {
	const printer = usePrinterStore((state) => state.printer);
	const { shareText, sharePdf, printPage } = useDocumentActions(documentOf);
	const [choose] = useAction((action) => {
		onClose();
		return action();
	});
	const way = (action) => ({ chevron: false, onPress: () => choose(action) });
	return (
		<Sheet title={title} onClose={onClose}>
			{printer && slips.length > 0 ? (
				<RowGroup>
					{slips.map(({ print, ...slip }) => (
						<ListRow key={slip.title} subtitle={printer.name} {...slip} {...way(print)} />
					))}
				</RowGroup>
			) : null}
			<RowGroup>
				<ListRow
					icon="chatbubble-outline"
					title={t("documents.share.text")}
					subtitle={t("documents.share.textHint")}
					{...way(shareText)}
				/>
				{sharePdf ? (
					<ListRow
						icon="document-text-outline"
						title={t("documents.share.pdf")}
						subtitle={t("documents.share.pdfHint")}
						{...way(sharePdf)}
					/>
				) : null}
				<ListRow
					icon="print-outline"
					title={t("documents.share.page")}
					subtitle={sharePdf ? t("documents.share.pageHint") : t("browser.orSavePdf")}
					{...way(printPage)}
				/>
			</RowGroup>
		</Sheet>
	);
}
