export function competitionsRoutes(): void {}
