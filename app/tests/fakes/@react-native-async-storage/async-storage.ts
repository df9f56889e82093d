import {nativeCalls, phone} from '../../phone';

const native = nativeCalls();

const ANDROID_BYTES_A_KEY = 2_000_000;

export default {
  getItem: native(key => phone.keyValues.get(key) ?? null),
  setItem: native((key, value) => {
    if (Buffer.byteLength(value) > ANDROID_BYTES_A_KEY) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    phone.keyValues.set(key, value);
  }),
  removeItem: native(key => phone.keyValues.delete(key)),
};
