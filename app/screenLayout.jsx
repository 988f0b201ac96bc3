/** What wraps a route's screen. */
import LocationGate from "../components/navigation/LocationGate.jsx";

const atLocation = ({ children }) => <LocationGate>{children}</LocationGate>;

/** Whatever needs a right happens at a location, so those screens can count on having one. */
export const layoutOf = ({ right }) => (right ? atLocation : undefined);
