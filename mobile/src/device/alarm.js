import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

import { emergencyLeadSound } from "#src/design/sounds";

const VIBRATION_PATTERN_MS = [0, 450, 250, 450, 250, 450];

let player;

async function playSound() {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  player ??= createAudioPlayer(emergencyLeadSound);
  await player.seekTo(0);
  player.play();
}

/** The alarm port. `play()` vibrates, and also sounds unless the phone is silenced. */
export const alarm = {
  play() {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    // The system refuses audio during a call.
    playSound().catch(() => {});
  },
};
