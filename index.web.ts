import 'expo-router/entry';

// Without this, a browser that is short of space may clear the library.
void navigator.storage.persist();
