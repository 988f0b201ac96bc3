/** Tells when the phone gains or loses its network link. */
import NetInfo from "@react-native-community/netinfo";

// NetInfo would otherwise poll an outside address; a sync finds out whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

const connection = {
	/** Calls `listener(isConnected)` with the present state and each change; returns an unsubscribe. */
	watch(listener) {
		// An unknown state counts as connected, so that it never holds a sync back.
		return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
	},
};

export default connection;
