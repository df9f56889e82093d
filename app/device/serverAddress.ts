import buildConfig from '../build.config.json';

export const OWN_SERVER_URL = buildConfig.serverUrl;
export const CAN_CHOOSE_SERVER: boolean = true;
