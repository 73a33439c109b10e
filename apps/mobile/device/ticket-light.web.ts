/** A browser cannot change the brightness, and may refuse to keep the screen on. */
export function lightUp(): () => void {
  const lock = navigator.wakeLock?.request().catch(() => undefined);
  return () => void lock?.then((held) => held?.release());
}
