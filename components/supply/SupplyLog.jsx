/** Purchases or production runs, newest first, under the names of their days. */
import DayBand from "../shared/DayBand.jsx";
import { List } from "../ui/index.js";

/** `row` is the component that draws a `record`. The rest are `List`'s props. */
export default function SupplyLog({ history, row: LogRow, ...list }) {
	const { records, loading, loadMore } = history;
	return (
		<List
			{...list}
			grouped
			data={records}
			initialNumToRender={8}
			keyExtractor={({ id }) => id}
			renderItem={({ item, index }) => (
				<>
					{item.day === records[index - 1]?.day ? null : <DayBand day={item.day} />}
					<LogRow record={item} />
				</>
			)}
			onEndReached={loadMore}
			loading={loading}
		/>
	);
}
