export const captureRef = jest.fn(async () => '/tmp/ReactNative/capture.png');
