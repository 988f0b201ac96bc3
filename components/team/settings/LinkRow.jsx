/** A setting that has a screen of its own, whose route is `to`. */
import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../ui/index.js";

export default function LinkRow({ to, ...row }) {
	const navigation = useNavigation();
	return <ListRow {...row} onPress={() => navigation.navigate(to)} />;
}
