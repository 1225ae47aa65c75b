expect.extend({
  /** Compares a number, or each number of nested arrays, within an absolute `tolerance`. */
  toBeNear(actual, expected, tolerance) {
    const actualValues = [actual].flat(Infinity);
    const expectedValues = [expected].flat(Infinity);
    return {
      pass:
        actualValues.length === expectedValues.length &&
        actualValues.every((value, index) => Math.abs(value - expectedValues[index]) <= tolerance),
      message: () =>
        `Expected: ${this.utils.printExpected(expected)} ± ${tolerance}\n` +
        `Received: ${this.utils.printReceived(actual)}`,
    };
  },
});
