export default function stopServer() {
  return globalThis.stack.close();
}
