import {Agent} from 'node:http';
import {nativeCalls, phone, reachable} from '../phone';

// The real axios, making real requests through Node, but only to servers that a test has started.

const axios = require('axios/dist/node/axios.cjs');

const overHttp = axios.getAdapter('http');

const send = request => {
  const {origin, pathname, search} = new URL(request.url, request.baseURL);
  if (!phone.online || !reachable.has(origin)) {
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK', request);
  }
  const url = reachable.get(origin) + pathname + search;
  return overHttp({...request, url, baseURL: undefined});
};

axios.defaults.proxy = false;
// Node's shared agent would carry sockets over from one launch to the next.
axios.defaults.httpAgent = new Agent();
axios.defaults.adapter = nativeCalls()(async request => {
  const {launch} = phone;
  phone.requestsUnderWay++;
  try {
    return await phone.onRequest(request, async () => send(request));
  } finally {
    phone.requestsUnderWay -= phone.launch === launch ? 1 : 0;
  }
});

module.exports = axios;
