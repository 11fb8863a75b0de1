// Preloaded into a child process and its threads. While the file that TEST_DISK_FAULT names exists,
// every write to a file fails with the code in it. Filling a real disk would need root.
import fs from "node:fs";

const switchFile = process.env.TEST_DISK_FAULT;

function failIfSwitchedOn() {
  if (!fs.existsSync(switchFile)) return;
  const code = fs.readFileSync(switchFile, "utf8");
  throw Object.assign(new Error(code), { code, syscall: "write" });
}

if (switchFile) {
  const { writeSync } = fs;
  fs.writeSync = (descriptor, ...rest) => {
    if (fs.fstatSync(descriptor).isFile()) failIfSwitchedOn();
    return writeSync(descriptor, ...rest);
  };
  const { writeFile } = fs.promises;
  fs.promises.writeFile = async (...args) => {
    failIfSwitchedOn();
    return writeFile(...args);
  };
}
