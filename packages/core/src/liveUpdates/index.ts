export * from "./connectLiveUpdates";
