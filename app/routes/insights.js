/** The owner's reports. */
import InsightsScreen from "../../components/screens/reports/InsightsScreen.jsx";

export default [{ name: "Insights", title: "Insights", component: InsightsScreen, right: "owner" }];
