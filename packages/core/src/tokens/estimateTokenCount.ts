const BYTES_PER_TOKEN = 3.35;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const encoder = new TextEncoder();

/** The tokens that a provider spends on the role and delimiters of one message. */
const MESSAGE_OVERHEAD_TOKENS = 4;

/** Estimates from the UTF-8 length. The server enforces model limits with the same formula. */
export function estimateTokenCount(text: string): number {
  const byteCount = NON_ASCII_PATTERN.test(text) ? encoder.encode(text).length : text.length;
  return Math.ceil(byteCount / BYTES_PER_TOKEN);
}

/** The cost of `content` as one message of a prompt. */
export function estimateMessageTokenCount(content: string): number {
  return estimateTokenCount(content) + MESSAGE_OVERHEAD_TOKENS;
}
