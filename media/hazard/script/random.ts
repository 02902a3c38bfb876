/** A seeded generator (mulberry32), so that every render of a clip is identical. */
export class Random {
  private state = 0;

  constructor(seed: string | number) {
    for (const character of String(seed)) {
      this.state = Math.imul(this.state ^ character.charCodeAt(0), 2654435761) >>> 0;
    }
  }

  getFloat(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }

  getIndex(count: number): number {
    return Math.floor(this.getFloat(0, count));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getIndex(items.length)] as Item;
  }
}
