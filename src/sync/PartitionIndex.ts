// Android cannot read back a value above 2 MB, and the largest row is about 60 kB of JSON.
const MAX_PARTITION_ROW_COUNT = 32;

/** Assigns the rows of one collection to storage partitions. */
export class PartitionIndex {
  readonly partitions: Set<string>[];
  /** The partitions whose stored value is out of date. */
  readonly dirtyIndexes = new Set<number>();
  private readonly indexesById = new Map<string, number>();
  private firstAvailableIndex = 0;

  constructor(idsByPartition: string[][] = []) {
    this.partitions = idsByPartition.map(ids => new Set(ids));
    idsByPartition.forEach((ids, index) => ids.forEach(id => this.indexesById.set(id, index)));
  }

  recordWrite(id: string): void {
    const index = this.indexesById.get(id) ?? this.findAvailableIndex();
    (this.partitions[index] ??= new Set()).add(id);
    this.indexesById.set(id, index);
    this.dirtyIndexes.add(index);
  }

  recordDeletion(id: string): void {
    const index = this.indexesById.get(id);
    if (index !== undefined) {
      this.partitions[index]?.delete(id);
      this.indexesById.delete(id);
      this.dirtyIndexes.add(index);
      this.firstAvailableIndex = Math.min(this.firstAvailableIndex, index);
    }
  }

  private findAvailableIndex(): number {
    while ((this.partitions[this.firstAvailableIndex]?.size ?? 0) >= MAX_PARTITION_ROW_COUNT) {
      this.firstAvailableIndex++;
    }
    return this.firstAvailableIndex;
  }
}
