import { describeKeyValueStoreContract } from "./keyValueStoreContract";
import { MemoryKeyValueStore } from "./memoryKeyValueStore";

describeKeyValueStoreContract(() => new MemoryKeyValueStore());
