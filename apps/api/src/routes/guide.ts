export function guideRoutes(): void {}
