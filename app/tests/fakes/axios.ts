import {nativeCalls, phone} from '../phone';

// The real axios, making real requests through Node, behind the phone's aeroplane mode.

const axios = require('axios/dist/node/axios.cjs');

const overHttp = axios.getAdapter('http');

axios.defaults.proxy = false;
axios.defaults.adapter = nativeCalls()(request => {
  if (!phone.online) {
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK', request);
  }
  return phone.onRequest(request, () => overHttp(request));
});

module.exports = axios;
