/** Something that whoever runs the server can put right. Its message is the whole report. */
export class SetupError extends Error {
  override name = "SetupError";
}
