/** A Bloom filter of a text's 2-grams and 4-grams. It rules out most substring searches. */
export class NgramFilter {
  private readonly table: Uint8Array;

  constructor(text: string) {
    this.table = new Uint8Array(text.length * 16 + 1);
    this.visitSlots(text, slot => (this.table[slot] = 1) === 1);
  }

  mayContain(needle: string): boolean {
    return this.visitSlots(needle, slot => this.table[slot] === 1);
  }

  /** Stops and returns false as soon as `visitSlot` does. */
  private visitSlots(text: string, visitSlot: (slot: number) => boolean): boolean {
    const slotCount = this.table.length;
    let previousBigram = 0;
    let secondPreviousBigram = 0;
    for (let index = 1; index < text.length; index++) {
      const bigram = text.charCodeAt(index - 1) * 8191 + text.charCodeAt(index);
      if (!visitSlot(bigram % slotCount)) return false;
      if (index >= 3 && !visitSlot((secondPreviousBigram * 131071 + bigram) % slotCount)) {
        return false;
      }
      secondPreviousBigram = previousBigram;
      previousBigram = bigram;
    }
    return true;
  }
}
