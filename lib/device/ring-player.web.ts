// expo-audio's web side drops the promise that says whether the browser let it play.
import { create } from "zustand";
import ringSound from "@/assets/offer_ring.wav";

let audio: HTMLAudioElement | undefined;
let wanted = false;

const useNeedsTap = create(() => false);

/** A browser holds sound back until the page has been tapped, which a reload undoes. */
export const useSoundNeedsTap = (): boolean => useNeedsTap();

function play(): void {
  audio ??= Object.assign(new Audio(String(ringSound)), { loop: true });
  audio.play().catch(({ name }: DOMException) => {
    if (name === "NotAllowedError") useNeedsTap.setState(true);
  });
}

/** Safari lets an element play later only if it was once started during a tap. */
export function prepareRing(): void {
  useNeedsTap.setState(!navigator.userActivation?.hasBeenActive);
  const unlock = () => {
    if (audio && !useNeedsTap.getState()) return;
    useNeedsTap.setState(false);
    play();
    if (!wanted) stopRing();
  };
  window.addEventListener("click", unlock, { capture: true });
}

export function stopRing(): void {
  wanted = false;
  if (!audio) return;
  audio.pause();
  audio.currentTime = 0;
}

/** Loops until stopped, in a hidden tab too. */
export function playRing(): void {
  wanted = true;
  play();
}
