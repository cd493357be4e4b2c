import { forEachInSlices } from './forEachInSlices';
import { CancellationError, TimeSlicer } from './TimeSlicer';

let nowMs = 0;

beforeEach(() => {
  nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

describe('TimeSlicer', () => {
  it('does not yield within a slice', async () => {
    const onTimer = jest.fn();
    const slicer = new TimeSlicer();
    setTimeout(onTimer, 0);
    await slicer.yieldIfExpired();
    expect(onTimer).not.toHaveBeenCalled();
  });

  it('lets timers run once the slice has expired', async () => {
    const onTimer = jest.fn();
    const slicer = new TimeSlicer();
    setTimeout(onTimer, 0);
    nowMs = 50;
    await slicer.yieldIfExpired();
    expect(onTimer).toHaveBeenCalled();
  });

  it('starts a new slice after a yield', async () => {
    const slicer = new TimeSlicer();
    nowMs = 50;
    await slicer.yieldToEventLoop();
    expect(slicer.isSliceExpired()).toBe(false);
  });

  it('rejects within a slice once the signal is aborted', async () => {
    const controller = new AbortController();
    const slicer = new TimeSlicer(controller.signal);
    controller.abort();
    await expect(slicer.yieldIfExpired()).rejects.toThrow(CancellationError);
  });
});

describe('forEachInSlices', () => {
  it('visits each item once, in order, across slices', async () => {
    const visits = [];
    await forEachInSlices(['a', 'b', 'c'], new TimeSlicer(), (item, index) => {
      visits.push(item + index);
      nowMs += 50;
    });
    expect(visits).toEqual(['a0', 'b1', 'c2']);
  });

  it('stops after the slice in which it was cancelled', async () => {
    const controller = new AbortController();
    const visitItem = jest.fn(() => {
      nowMs += 50;
      setTimeout(() => controller.abort(), 0);
    });
    await expect(
      forEachInSlices([1, 2, 3], new TimeSlicer(controller.signal), visitItem),
    ).rejects.toThrow(CancellationError);
    expect(visitItem).toHaveBeenCalledTimes(1);
  });
});
