/** A menu reader that gives the same two rows for any photo. */
export default function createFakeMenuReader() {
	return {
		read: async () => ({
			items: [
				{ name: "Iced Latte", price: 4.5, category: "Drinks", doubtful: false },
				{ name: "Banana Bread", price: 3.25, category: "Bakes", doubtful: false },
			],
		}),
		close: async () => {},
	};
}
