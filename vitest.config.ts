import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig(({ mode }) => ({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    include: ["tests/**/*.test.ts"],
    exclude: [
      // Jest runs these.
      "tests/native/**",
      ...(process.env.TEST_DATABASE_URL ? [] : ["tests/postgres/**"]),
      ...(mode === "package" ? [] : ["tests/package/**"]),
    ],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
}));
