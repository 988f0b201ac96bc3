/** Every group of routes. Each is a function of the server's context and its guards. */
import accounts from "./accounts.js";
import customerPage from "./customerPage.js";
import health from "./health.js";
import importing from "./importing.js";
import media from "./media.js";
import pageFiles from "./pageFiles.js";
import plan from "./plan.js";
import sync from "./sync.js";
import team from "./team.js";

export default [sync, accounts, team, plan, media, importing, customerPage, pageFiles, health];
