import { clamp } from 'es-toolkit';
import { hasStatus, TimeoutError } from '@/services/api/errors';

// A request twice as large as one this fast still completes within the 10 s timeout.
const FAST_RESPONSE_MS = 2500;

/**
 * A request size that shrinks when a request may have been too large, and recovers on a fast link.
 */
export class AdaptiveLimit {
  constructor(
    private readonly minimum: number,
    private readonly maximum: number,
    public value = maximum,
  ) {}

  recordFailure(error: unknown, requestSize: number): void {
    if (error instanceof TimeoutError || hasStatus(error, 400, 413)) this.setValue(requestSize / 4);
  }

  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_RESPONSE_MS) this.setValue(this.value * 2);
  }

  /** Extrapolates from a small request, so that a slow link is found without a timeout. */
  recordProbe(durationMs: number, requestSize: number): void {
    this.setValue(requestSize * Math.max((2 * FAST_RESPONSE_MS) / durationMs, 1));
  }

  private setValue(value: number): void {
    this.value = clamp(Math.floor(value), this.minimum, this.maximum);
  }
}
