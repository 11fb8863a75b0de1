import {
  connectionOf,
  useConnectionStore,
  type Connection,
} from "@/lib/stores/connection";

export const useConnection = (): Connection => useConnectionStore(connectionOf);
