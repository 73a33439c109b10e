export const CAN_BRIGHTEN = false;

/** A browser may refuse to keep the screen on. */
export function keepAwake(): () => void {
  const lock = navigator.wakeLock?.request().catch(() => undefined);
  return () => void lock?.then((held) => held?.release());
}

export const lightUp = keepAwake;
