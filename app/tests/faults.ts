import {phone} from './phone';

// Trouble between the phone and the real server.

export const LOGIN_PAGE = {
  status: 200,
  headers: {},
  data: '<html><body>Welcome to the marina’s Wi-Fi</body></html>',
};

export const reply = (status, body) => ({
  status,
  headers: {},
  data: JSON.stringify(body),
});

export const dropRequest = () => Promise.reject(new Error('Network Error'));
export const loseReply = send => send().then(dropRequest);

export const nameOf = ({method, url}) =>
  `${method.toUpperCase()} ${new URL(url).pathname}`;

/** Adds a step before the present ones. Returns the way to take it out. */
const intercept = step => {
  const next = phone.onRequest;
  let active = true;
  phone.onRequest = (request, send) => {
    const onward = () => next(request, send);
    return active ? step(request, onward) : onward();
  };
  return () => (active = false);
};

/** Hands the requests whose name starts so, such as `PUT /sails`, to `fault`. */
export const breakRequests = (start, fault) =>
  intercept((request, send) =>
    nameOf(request).startsWith(start) ? fault(send, request) : send(),
  );

/** A list that fills with the names of the requests made from now on. */
export const watchRequests = () => {
  const seen: string[] = [];
  intercept((request, send) => seen.push(nameOf(request)) && send());
  return seen;
};

/** From now on the server rejects the session token that the phone holds. */
export const expireTokens = () => {
  const {token} = JSON.parse([...phone.keychain.values()][0]);
  intercept((request, send) => {
    if (request.headers.Authorization === `Bearer ${token}`) {
      request.headers.Authorization = 'Bearer expired';
    }
    return send();
  });
};
