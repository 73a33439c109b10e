export function hockeyRoutes(): void {}
