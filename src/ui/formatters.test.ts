/** Loads the formatters as on a phone that is set to `locale`. */
function loadFormatters(locale) {
  for (const constructorName of ['NumberFormat', 'DateTimeFormat']) {
    const Format = Intl[constructorName];
    jest
      .spyOn(Intl, constructorName)
      .mockImplementation(
        (requestedLocale, options) => new Format(requestedLocale ?? locale, options),
      );
  }
  jest.resetModules();
  const formatters = {
    ...jest.requireActual('./formatters'),
    ...jest.requireActual('./date-formatters'),
  };
  jest.restoreAllMocks();
  return formatters;
}

const english = loadFormatters('en-US');
const german = loadFormatters('de-DE');

describe('formatPercent', () => {
  it.each([
    [0, '0%'],
    [0.29, '29%'],
    [0.999, '99%'],
    [0.99999, '99%'],
    [1, '100%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(english.formatPercent(fraction)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59_499, '0:59'],
    [59_500, '1:00'],
    [900_000, '15:00'],
    [3_599_500, '1:00:00'],
    [3_725_000, '1:02:05'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(english.formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatFileSize', () => {
  it.each([
    [0, '0\u{A0}KB'],
    [1, '1\u{A0}KB'],
    [512_000, '500\u{A0}KB'],
    [1_048_575, '1\u{A0}MB'],
    [16_148_070, '15.4\u{A0}MB'],
    [16_777_216, '16\u{A0}MB'],
    [193_300_000, '184\u{A0}MB'],
    [1_048_576_000, '1\u{A0}GB'],
    [1_610_612_736, '1.5\u{A0}GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(english.formatFileSize(sizeBytes)).toBe(expected);
  });

  it("uses the locale's decimal separator", () => {
    expect(german.formatFileSize(16_148_070)).toBe('15,4\u{A0}MB');
  });
});

describe('formatInteger', () => {
  it("uses the locale's group separator", () => {
    expect(german.formatInteger(8192)).toBe('8.192');
  });
});

describe('formatResolution', () => {
  it('does not group digits', () => {
    expect(english.formatResolution({ width: 3840, height: 2560 })).toBe('3840 × 2560');
  });
});

describe('formatTime', () => {
  it('uses the 12-hour clock in en-US', () => {
    expect(english.formatTime(new Date(2026, 2, 9, 18, 5))).toMatch(/^6:05\sPM$/);
  });

  it('uses the 24-hour clock in de-DE', () => {
    expect(german.formatTime(new Date(2026, 2, 9, 18, 5))).toBe('18:05');
  });
});

describe('formatDate', () => {
  const currentDate = new Date(2026, 5, 1);

  it('names the weekday within the current year', () => {
    expect(english.formatDate(new Date(2026, 2, 9), currentDate)).toBe('Monday, March 9');
  });

  it('names the year outside the current year', () => {
    expect(english.formatDate(new Date(2025, 11, 31), currentDate)).toBe('December 31, 2025');
  });

  it("uses the locale's names and order", () => {
    expect(german.formatDate(new Date(2026, 2, 9), currentDate)).toBe('Montag, 9. März');
  });
});

describe('isSameDay', () => {
  it('is true from one local midnight until the next', () => {
    expect(english.isSameDay(new Date(2026, 2, 9, 0, 0), new Date(2026, 2, 9, 23, 59))).toBe(true);
  });

  it('is false across local midnight', () => {
    expect(english.isSameDay(new Date(2026, 2, 9, 23, 59), new Date(2026, 2, 10, 0, 0))).toBe(
      false,
    );
  });
});
