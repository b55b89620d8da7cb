export default async function tearDown() {
  await globalThis.server.stop();
}
