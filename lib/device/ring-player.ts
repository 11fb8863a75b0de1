import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from "expo-audio";
import { AppState } from "react-native";
import ringSound from "@/assets/offer_ring.wav";

let player: AudioPlayer | undefined;

/** Only a browser holds sound back until the page has been tapped. */
export const useSoundNeedsTap = (): boolean => false;

/** Rings with the silent switch on, as an alarm does, and over the radio or spoken directions. */
export function prepareRing(): void {
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  }).catch(console.warn);
}

export function stopRing(): void {
  player?.pause();
  player?.remove();
  player = undefined;
}

/** Loops until stopped. Behind other apps it is silent, since that would need background audio. */
export function playRing(): void {
  if (AppState.currentState !== "active") return stopRing();
  if (player) return;
  player = createAudioPlayer(ringSound);
  player.loop = true;
  player.play();
}
