/** A browser refuses sound until the page has been tapped, and expo-audio leaves that uncaught. */
import { Asset } from "expo-asset";
import sound from "../../assets/sounds/chime.wav";

const chime = { play: () => new Audio(Asset.fromModule(sound).uri).play() };

export default chime;
