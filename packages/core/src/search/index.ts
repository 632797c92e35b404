export { createSnippet, splitByMatches } from "./highlight";
export { MAX_HIT_COUNT, searchMessages, type MessageHit } from "./searchMessages";
