// The providers' browser kits are scripts from their own servers, which this app does not load.

export const canAskProvider = () => false;

export const askProvider = async () => null;
