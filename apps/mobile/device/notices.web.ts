// A browser gets the app's own banner in place of a notice.
export const readNoticePermission = async (): Promise<'unavailable'> => 'unavailable';
export const askNoticePermission = readNoticePermission;
export const showNotice = async (): Promise<boolean> => false;
export async function setReminders(): Promise<void> {}
export const watchNoticeTaps = (): (() => void) => () => {};
