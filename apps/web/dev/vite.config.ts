import { defineConfig } from "vite";
import { createBaseConfig } from "../vite/baseConfig.ts";

export default defineConfig(({ mode }) => createBaseConfig(mode, "http://127.0.0.1:5050"));
