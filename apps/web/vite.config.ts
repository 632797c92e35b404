import { defineConfig } from "vite";
import { createBaseConfig } from "./vite/baseConfig.ts";

export default defineConfig(({ mode }) => createBaseConfig(mode));
