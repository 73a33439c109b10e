export const HAS_TORCH = false;

export const askForTorch = async (): Promise<boolean> => false;
export const openTorchSettings = async (): Promise<void> => {};
export const Torch = (): null => null;
