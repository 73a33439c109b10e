export const CAN_SCAN: boolean = true;
