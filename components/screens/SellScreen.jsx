export default function SellScreen() {
	return null;
}
