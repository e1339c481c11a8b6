/**
 * On a phone, `onLayout` fires when a view moves within its parent. react-native-web builds it on
 * ResizeObserver, which ignores a move, so a list would keep the old offsets of its rows.
 */
class LayoutObserver extends ResizeObserver {
  private readonly positions = new Map<HTMLElement, string>();
  private isCheckScheduled = false;

  constructor(callback: ResizeObserverCallback) {
    super((entries, observer) => {
      callback(entries, observer);
      this.scheduleCheck();
    });
    new MutationObserver(() => this.scheduleCheck()).observe(document.body, {
      childList: true,
      subtree: true,
    });
  }

  override observe(target: Element, options?: ResizeObserverOptions): void {
    super.observe(target, options);
    if (target instanceof HTMLElement) this.positions.set(target, '');
  }

  override unobserve(target: Element): void {
    super.unobserve(target);
    if (target instanceof HTMLElement) this.positions.delete(target);
  }

  override disconnect(): void {
    super.disconnect();
    this.positions.clear();
  }

  private scheduleCheck(): void {
    if (this.isCheckScheduled) return;
    this.isCheckScheduled = true;
    requestAnimationFrame(() => {
      this.isCheckScheduled = false;
      this.reportMovedTargets();
    });
  }

  private reportMovedTargets(): void {
    for (const [target, lastPosition] of this.positions) {
      const position = `${target.offsetLeft},${target.offsetTop}`;
      if (position === lastPosition) continue;
      this.positions.set(target, position);
      // A new observation always delivers one entry.
      super.unobserve(target);
      super.observe(target);
    }
  }
}

/** Call it before the first render, when react-native-web creates its observer. */
export function installLayoutObserver(): void {
  window.ResizeObserver = LayoutObserver;
}
