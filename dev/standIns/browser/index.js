/** Browser stand-ins for the phone's services that have no browser version of their own. */
import addressBar from "../../../services/browser/addressBar.js";
import keyboard from "../../../services/browser/keyboard.js";
import appearance from "./appearance.js";
import chime from "./chime.js";
import DatePicker from "./DatePicker.jsx";
import files from "./files.js";
import sharing from "./sharing.js";
import tokenStore from "./tokenStore.js";

const browser = { addressBar, appearance, chime, DatePicker, files, keyboard, sharing, tokenStore };

export default browser;
