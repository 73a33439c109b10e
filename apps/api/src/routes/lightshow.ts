export function lightshowRoutes(): void {}
