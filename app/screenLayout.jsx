/** What wraps a route's screen. */
import LocationGate from "../components/navigation/LocationGate.jsx";
import RecordGate from "../components/navigation/RecordGate.jsx";
import UnlockScreen from "../components/screens/team/UnlockScreen.jsx";

const behindPin = () => <UnlockScreen />;

/** Whatever needs a right happens at a location, so those screens can count on having one. */
export function layoutOf({ right, whenLocked, idParam, kind }, isLocked) {
	if (isLocked && !whenLocked) return behindPin;
	return function gated({ route, children }) {
		const id = kind && route.params?.[idParam.replace("?", "")];
		const screen = id ? (
			<RecordGate key={id} kind={kind} id={id}>
				{children}
			</RecordGate>
		) : (
			children
		);
		return right ? <LocationGate>{screen}</LocationGate> : screen;
	};
}
