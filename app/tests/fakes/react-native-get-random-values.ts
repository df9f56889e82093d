// Node already has the `crypto.getRandomValues` that this package installs.
export {};
