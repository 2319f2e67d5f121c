// React Native's global types narrow this to a form that cannot be read. The backend has the real one.
interface Request {
  formData(): Promise<FormData>;
}
