/** A panel over the screen, mounted while it is open: at the foot of a phone, centred on a tablet. */
import useLatestCallback from "use-latest-callback";
import { confirmDiscard } from "../../../src/stores/useDialogStore.js";
import { Blanks } from "../text/Blanks.jsx";
import Layer from "./Layer.jsx";
import Scrim from "./Scrim.jsx";
import SheetFrame from "./SheetFrame.jsx";

export default function Sheet({ title, onClose, dirty, footer, children, ...frame }) {
	const requestClose = useLatestCallback(async () => {
		if (!dirty || (await confirmDiscard())) onClose();
	});

	return (
		<Layer label={title} onRequestClose={requestClose}>
			<Scrim onPress={requestClose} />
			<Blanks body={children} footer={footer}>
				<SheetFrame title={title} hasFooter={Boolean(footer)} onClose={requestClose} {...frame} />
			</Blanks>
		</Layer>
	);
}
