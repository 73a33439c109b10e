/** Leaves the app. The page ends by opening it again at the checkout. */
export const openPaymentPage = async (path: string): Promise<void> =>
  window.location.assign(`${path}?from=web`);

export function closePaymentPage(): void {}
