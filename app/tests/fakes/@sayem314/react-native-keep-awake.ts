import {phone} from '../../phone';

// One switch, not a count, and it falls with the app.
phone.kept.screenAwake = false;

export const activateKeepAwake = () => {
  phone.kept.screenAwake = true;
};

export const deactivateKeepAwake = () => {
  phone.kept.screenAwake = false;
};
