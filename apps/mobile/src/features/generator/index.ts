import type { ScreenMap } from "../../navigation/routes";
import { GeneratorScreen } from "./GeneratorScreen";

export const generatorScreens: ScreenMap = { Generator: () => GeneratorScreen };
