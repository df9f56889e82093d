export const OWN_SERVER_URL = window.location.origin;
export const CAN_CHOOSE_SERVER: boolean = false;
