import {nativeCalls, phone} from '../../phone';

// Set `phone.kept.document` to the `{name, bytes}` that the user picks. Without one, they cancel.

const native = nativeCalls();

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const isErrorWithCode = error => 'code' in error;

export const pick = native(() => {
  if (!phone.kept.document) {
    throw Object.assign(new Error('cancelled'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  // Some of Android's providers don't know a file's size.
  return [
    {uri: 'content://downloads/1', name: phone.kept.document.name, size: null},
  ];
});

export const keepLocalCopy = native(({files: [{uri, fileName}]}) => {
  const path = `/cache/a copy/${fileName}`;
  phone.files.set(path, Buffer.from(phone.kept.document!.bytes));
  return [
    {status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`)},
  ];
});
