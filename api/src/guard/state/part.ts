export interface StateWriter {
  saveState(): void;
  touchState(): void;
}

/** The one owner of some of the stored fields. Every change goes through `save`, so none can be left unwritten. */
export abstract class StatePart<Fields extends object> {
  constructor(
    protected readonly stored: Readonly<Fields>,
    private readonly writer: StateWriter,
  ) {}

  protected save(change: Partial<Fields>): void {
    Object.assign(this.stored, change);
    this.writer.saveState();
  }

  /** For a change that may wait for the next write. */
  protected saveLater(change: Partial<Fields>): void {
    Object.assign(this.stored, change);
    this.writer.touchState();
  }
}
