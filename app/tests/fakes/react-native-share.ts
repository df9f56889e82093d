/** The sailor closes the sheet without sharing. */
export default {
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
};
