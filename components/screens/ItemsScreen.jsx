export default function ItemsScreen() {
	return null;
}
