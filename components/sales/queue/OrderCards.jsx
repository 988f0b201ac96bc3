/** A virtualised column of cards, which slide up to close a gap. */
import { StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { cancellationOf } from "@awning/core/sales/queue.js";
import { SPACE } from "../../../constants/scales.js";
import CancelledCard from "./CancelledCard.jsx";
import OrderCard from "./OrderCard.jsx";

const CLOSE_GAP = LinearTransition.duration(180);
const idOf = (order) => order.id;

export default function OrderCards({ orders, header, empty, footer, padded, ...card }) {
	function renderCard({ item: order }) {
		const Card = cancellationOf(order) ? CancelledCard : OrderCard;
		return <Card order={order} {...card} />;
	}
	return (
		<Animated.FlatList
			data={orders}
			keyExtractor={idOf}
			renderItem={renderCard}
			itemLayoutAnimation={CLOSE_GAP}
			initialNumToRender={5}
			maxToRenderPerBatch={4}
			windowSize={5}
			tabIndex={0}
			ListHeaderComponent={header}
			ListHeaderComponentStyle={styles.header}
			ListEmptyComponent={empty}
			ListFooterComponent={orders.length > 0 ? footer : null}
			style={styles.list}
			contentContainerStyle={[styles.cards, padded && styles.padded]}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	cards: { flexGrow: 1, paddingBottom: SPACE.lg },
	header: { marginBottom: SPACE.sm },
	padded: { paddingHorizontal: SPACE.lg },
});
