import { z } from 'zod';
import type { Clock } from '@/services/device/ports';
import { parseJson } from '@/utils/parseJson';
import type { ScopedStorage } from './scopedStorage';

const STORAGE_KEY = 'clock';

const sampleSchema = z.object({ serverTime: z.number(), deviceTime: z.number() });

/** The two clocks, read at about the same moment. */
export type ClockSample = z.output<typeof sampleSchema>;

/** Estimates the server's time from the device's clock and the last known offset. */
export class ServerClock {
  lastSample: ClockSample | undefined;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly deviceClock: Clock,
  ) {}

  async loadSample(): Promise<void> {
    this.lastSample = parseJson(sampleSchema, await this.storage.readValue(STORAGE_KEY));
  }

  async saveSample(sample: ClockSample): Promise<void> {
    this.lastSample = sample;
    await this.storage.writeValue(STORAGE_KEY, JSON.stringify(sample));
  }

  /** Always later than the last `serverTime`, even if the device's clock was set back. */
  getTime(): number {
    const { serverTime, deviceTime } = this.lastSample ?? { serverTime: 0, deviceTime: 0 };
    return serverTime + Math.max(this.deviceClock.getTime() - deviceTime, 1);
  }
}
