/** What wraps a route's screen. */
import LocationGate from "../components/navigation/LocationGate.jsx";
import UnlockScreen from "../components/screens/team/UnlockScreen.jsx";

const atLocation = ({ children }) => <LocationGate>{children}</LocationGate>;
const behindPin = () => <UnlockScreen />;

/** Whatever needs a right happens at a location, so those screens can count on having one. */
export function layoutOf({ right, whenLocked }, isLocked) {
	if (isLocked && !whenLocked) return behindPin;
	return right ? atLocation : undefined;
}
