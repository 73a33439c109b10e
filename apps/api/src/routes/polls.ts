export function pollsRoutes(): void {}
