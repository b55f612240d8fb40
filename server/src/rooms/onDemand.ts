const SWEEP_MS = 5000;

interface Held<Item> {
  item: Item;
  opened: Promise<Item>;
  isOpen: boolean;
  usedAt: number;
}

/** Things that are loaded when first wanted, and dropped once they have lain idle. */
export abstract class OnDemand<
  Item extends {open(): Promise<void>; close(): void; isInUse: boolean},
> {
  private readonly held = new Map<string, Held<Item>>();
  private sweptAt = 0;

  constructor(private readonly lingerMs: number) {}

  get size(): number {
    return this.held.size;
  }

  /** Undefined unless it is loaded. */
  get(id: string): Item | undefined {
    const held = this.held.get(id);
    return held?.isOpen ? held.item : undefined;
  }

  all(): Item[] {
    return [...this.held.values()].filter(({isOpen}) => isOpen).map(({item}) => item);
  }

  open(id: string): Promise<Item> {
    const held = this.held.get(id) ?? this.hold(id, this.create(id));
    held.usedAt = performance.now();
    return held.opened;
  }

  dropIdle(): void {
    const now = performance.now();
    if (now - this.sweptAt < SWEEP_MS) return;
    this.sweptAt = now;
    for (const [id, held] of this.held) {
      if (!held.isOpen || held.item.isInUse) held.usedAt = now;
      else if (now - held.usedAt > this.lingerMs) this.drop(id);
    }
  }

  protected abstract create(id: string): Item;

  private hold(id: string, item: Item): Held<Item> {
    const opened = item.open().then(
      () => {
        held.isOpen = true;
        return item;
      },
      (error: unknown) => {
        this.drop(id);
        throw error;
      },
    );
    const held: Held<Item> = {item, opened, isOpen: false, usedAt: 0};
    this.held.set(id, held);
    return held;
  }

  private drop(id: string): void {
    this.held.get(id)!.item.close();
    this.held.delete(id);
  }
}
