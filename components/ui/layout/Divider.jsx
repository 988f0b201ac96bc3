/** A hairline between rows. */
import { Divider as PaperDivider } from "react-native-paper";

export default function Divider() {
	return <PaperDivider bold />;
}
