/** As on an iPhone with add-only access: it saves, and then rejects. */
export const CameraRoll = {
  saveAsset: jest.fn(() =>
    Promise.reject(
      Object.assign(new Error('Unable to save'), {
        code: 'E_UNABLE_TO_SAVE',
        domain: 'RCTErrorDomain',
      }),
    ),
  ),
};
