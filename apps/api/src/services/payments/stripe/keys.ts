/** Secret (`sk_`), restricted (`rk_`) and publishable (`pk_`) keys all name their mode. Any doubt counts as live. */
export const isLiveKey = (key: string | undefined): boolean => Boolean(key) && !/^[srp]k_test_/.test(key!);
