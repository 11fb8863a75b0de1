export { defineWrite } from "./define-write";
export { useWrite, type WriteState } from "./use-write";
