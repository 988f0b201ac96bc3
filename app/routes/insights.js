/** The owner's reports. */
import InsightsScreen from "../../components/screens/owner/InsightsScreen.jsx";

export default [{ name: "Insights", title: "Insights", component: InsightsScreen, right: "owner" }];
