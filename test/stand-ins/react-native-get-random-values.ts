// Node has the `crypto.getRandomValues` that this package installs on phones.
export {};
