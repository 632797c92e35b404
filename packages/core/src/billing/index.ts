export * from "./purchaseRecorder";
