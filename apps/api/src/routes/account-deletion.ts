export function accountDeletionRoutes(): void {}
