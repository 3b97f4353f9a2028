const COPY_NUMBER_PATTERN = / \(\d+\)$/;

/** Hands out the free names of one directory while a plan is drafted. */
export class TargetDirectory {
  /** Lower case, because SMB clients and FAT volumes cannot tell names apart by case. */
  private readonly takenNames: Set<string>;
  private readonly existingNames: Set<string>;
  private readonly lastCopyNumbers = new Map<string, number>();
  private sequenceNumber = 0;

  constructor(existingNames: string[]) {
    this.existingNames = new Set(existingNames);
    this.takenNames = new Set(existingNames.map((name) => name.toLowerCase()));
  }

  getNextSequenceNumber(): number {
    this.sequenceNumber += 1;
    return this.sequenceNumber;
  }

  /**
   * Reserves `stem`, or else `stem (n)`, such that it is free with each of `suffixes`.
   * `currentStem` is that of a group already in this directory, which may change its own case.
   */
  reserveStem(stem: string, suffixes: string[], currentStem?: string): string {
    const isFree = (candidate: string): boolean =>
      candidate.toLowerCase() === currentStem?.toLowerCase()
        ? suffixes.every((suffix) => !this.existingNames.has(candidate + suffix))
        : suffixes.every((suffix) => !this.takenNames.has((candidate + suffix).toLowerCase()));

    if (currentStem === stem) return stem;
    // Exchanging one copy number for another would be a step without a purpose.
    if (currentStem?.replace(COPY_NUMBER_PATTERN, "") === stem && !isFree(stem)) return currentStem;

    const key = [stem, ...suffixes].join("/").toLowerCase();
    let copyNumber = this.lastCopyNumbers.get(key) ?? 0;
    let freeStem = stem;
    while (!isFree(freeStem)) {
      copyNumber += 1;
      freeStem = `${stem} (${copyNumber})`;
    }

    this.lastCopyNumbers.set(key, copyNumber);
    for (const suffix of suffixes) {
      this.existingNames.add(freeStem + suffix);
      this.takenNames.add((freeStem + suffix).toLowerCase());
    }
    return freeStem;
  }
}
