export function photosRoutes(): void {}
