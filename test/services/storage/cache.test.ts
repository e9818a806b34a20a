import * as z from 'zod/mini';
import { createDevice } from '../../support/device';
import { storedAs, sampleData } from '../../support/personalData';

const numbers = z.array(z.number());

describe('a cache', () => {
  test.each(['[1,', '["1"]'])('that is damaged (%s) is dropped, and the app opens', async (text) => {
    const device = createDevice({
      ...storedAs(sampleData),
      'florin.cache.rates': text,
      'florin.cache.inputs': text,
    });
    const app = await device.startAndLoad();
    expect(await app.readCache('rates', numbers)).toBeNull();
    expect(app.state()).toMatchObject({ status: 'ready', data: sampleData });
    expect(Object.fromEntries(device.disk)).toEqual(storedAs(sampleData));
  });

  test('survives a restart, a failed read, a failed write and an oversized value', async () => {
    const device = createDevice();
    await device.start().writeCache('rates', [1]);
    const app = device.start();
    device.beforeRead.mockRejectedValueOnce(new Error('I/O error'));
    expect(await app.readCache('rates', numbers)).toBeNull();
    device.beforeWrite.mockRejectedValueOnce(new Error('database or disk is full'));
    await app.writeCache('rates', [2]);
    await app.writeCache('rates', Array(200_000).fill(3));
    expect(await app.readCache('rates', numbers)).toEqual([1]);
  });
});

describe('remembered inputs', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test('are in memory at once, and a burst of keystrokes is one write within 150 ms', async () => {
    const device = createDevice();
    const app = await device.startAndLoad();
    for (const principal of [2, 25, 250]) app.rememberInputs('loan', { principal });
    expect(app.rememberedInputs('loan')).toEqual({ principal: 250 });
    expect(device.beforeWrite).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(150);
    expect(device.beforeWrite).toHaveBeenCalledTimes(1);
    expect((await device.startAndLoad()).rememberedInputs('loan')).toEqual({ principal: 250 });
  });

  test('of one form survive damage to another’s', async () => {
    const device = createDevice({ 'florin.cache.inputs': '{"loan":{"months":[]},"vat":{"amount":119}}' });
    const app = await device.startAndLoad();
    expect([app.rememberedInputs('loan'), app.rememberedInputs('vat')]).toEqual([{}, { amount: 119 }]);
  });

  test('stay forgotten, even those that were waiting to be written', async () => {
    const device = createDevice({ 'florin.cache.inputs': '{"vat":{"amount":119}}' });
    const app = await device.startAndLoad();
    app.rememberInputs('loan', { principal: 1 });
    app.forgetRememberedInputs();
    await jest.runAllTimersAsync();
    expect(app.rememberedInputs('vat')).toEqual({});
    expect([...device.disk]).toEqual([]);
  });
});
