/** Mounted once, after saved state is read and the first screen is drawn. */
export function useLaneStartUp(): void {}
