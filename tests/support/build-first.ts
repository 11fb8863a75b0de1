/** Tests start the bundled command, which loads in half the time that its source does. */
export async function setup() {
  await import("@/scripts/build-server");
}
