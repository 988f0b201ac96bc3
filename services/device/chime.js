/** The queue's chime. It plays over any music, and not on a phone that is set to silent. */
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import sound from "../../assets/sounds/chime.wav";

let player;

const chime = {
	async play() {
		await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
		player ??= createAudioPlayer(sound);
		await player.seekTo(0);
		player.play();
	},
};

export default chime;
