import { Map as MapLibre, type MapOptions } from "maplibre-gl";

const REST_PER_MS_DRAWN = 3;
const LONGEST_REST_MS = 200;

/**
 * Without a graphics card a frame holds up the whole page, and each change of data asks for several.
 * So a map that nobody is moving rests in proportion to its last frame, which lets taps through.
 */
export class PacedMap extends MapLibre {
  // Optional, as MapLibre's own constructor already asks for a frame.
  private rest?: { timer: number; isFrameWanted: boolean };

  constructor(options: MapOptions) {
    super(options);
    this.on("render", () => {
      const drawnFrom = performance.now();
      // The pixels are only made after this event, and a timer fires once they are.
      this.restFor(0, () => {
        const restMs = (performance.now() - drawnFrom) * REST_PER_MS_DRAWN;
        this.restFor(Math.min(restMs, LONGEST_REST_MS), () => this.wake());
      });
    });
    for (const input of ["pointermove", "wheel", "keydown"])
      this.getContainer().addEventListener(input, () => this.wake(), {
        capture: true,
        passive: true,
      });
  }

  override triggerRepaint(): void {
    if (this.rest && !this.isMoving()) this.rest.isFrameWanted = true;
    else super.triggerRepaint();
  }

  override remove(): void {
    clearTimeout(this.rest?.timer);
    super.remove();
  }

  private restFor(ms: number, then: () => void): void {
    clearTimeout(this.rest?.timer);
    this.rest = { isFrameWanted: false, ...this.rest, timer: window.setTimeout(then, ms) };
  }

  private wake(): void {
    const { rest } = this;
    clearTimeout(rest?.timer);
    this.rest = undefined;
    if (rest?.isFrameWanted) this.triggerRepaint();
  }
}
