import { FakeXMLHttpRequest } from "./FakeXMLHttpRequest";

// axios checks for XMLHttpRequest when it is imported, so this must run before any test module.
Object.assign(globalThis, { XMLHttpRequest: FakeXMLHttpRequest });

jest.mock("socket.io-client", () => jest.requireActual("./fakeSockets"));
