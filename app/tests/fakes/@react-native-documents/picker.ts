import {nativeCalls, phone} from '../../phone';

// Set `phone.kept.documents` to each `{name, bytes}` that the user picks. Without any, they cancel.
// One with no bytes can't be fetched from its provider.

const native = nativeCalls();

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const isErrorWithCode = error => 'code' in error;

export const pick = native(({allowMultiSelection}) => {
  if (!phone.kept.documents) {
    throw Object.assign(new Error('cancelled'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  // Some of Android's providers don't know a file's size.
  return phone.kept.documents
    .slice(0, allowMultiSelection ? undefined : 1)
    .map(({name}, i) => ({uri: `content://downloads/${i}`, name, size: null}));
});

let calls = 0;

/** Each call copies into a folder of its own. */
export const keepLocalCopy = native(({files}) => {
  const folder = `/cache/a copy ${++calls}`;
  return files.map(({uri, fileName}) => {
    const {bytes} = phone.kept.documents![uri.split('/').pop()];
    if (bytes === undefined) {
      return {status: 'error', sourceUri: uri, copyError: 'No such document'};
    }
    const path = `${folder}/${fileName}`;
    phone.files.set(path, Buffer.from(bytes));
    const localUri = encodeURI(`file://${path}`);
    return {status: 'success', sourceUri: uri, localUri};
  });
});
