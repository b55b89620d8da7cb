export default async function stopServer() {
  await globalThis.server.stop();
}
