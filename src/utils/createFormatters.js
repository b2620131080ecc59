// Decimal units, as both systems display storage.
const BYTE_UNITS = [
  {key: 'units.gigabytes', bytes: 1e9},
  {key: 'units.megabytes', bytes: 1e6},
  {key: 'units.kilobytes', bytes: 1e3},
];
// From here a value rounds to 1,000, which is 1 of the next unit.
const UNIT_ROUNDING_FACTOR = 0.9995;

/** Number, size and date formatters for one language. */
export function createFormatters(language, t) {
  const wholeFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 0,
  });
  const decimalFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });
  const twoDigitFormat = new Intl.NumberFormat(language, {
    minimumIntegerDigits: 2,
  });
  const formatTime = (time, options) =>
    new Intl.DateTimeFormat(language, options).format(time);
  const dateFormat = new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  return {
    formatNumber: value => wholeFormat.format(value),
    formatPercent: fraction =>
      new Intl.NumberFormat(language, {style: 'percent'}).format(fraction),

    formatBytes(bytes) {
      if (bytes === 0) {
        return t('units.megabytes', {value: wholeFormat.format(0)});
      }
      const unit =
        BYTE_UNITS.find(
          candidate => bytes >= candidate.bytes * UNIT_ROUNDING_FACTOR,
        ) ?? BYTE_UNITS[2];
      const value = Math.max(bytes / unit.bytes, 1);
      const hasDecimal = value < 100 && unit.bytes > 1e3;
      return t(unit.key, {
        value: (hasDecimal ? decimalFormat : wholeFormat).format(value),
      });
    },

    formatDuration(durationMs) {
      const seconds = Math.round(durationMs / 1000);
      const [hours, minutes] = [
        Math.floor(seconds / 3600),
        Math.floor(seconds / 60) % 60,
      ];
      const leadingPart =
        hours > 0
          ? `${wholeFormat.format(hours)}:${twoDigitFormat.format(minutes)}`
          : wholeFormat.format(minutes);
      return `${leadingPart}:${twoDigitFormat.format(seconds % 60)}`;
    },

    formatDate: time => dateFormat.format(time),
    formatClockTime: time =>
      formatTime(time, {hour: 'numeric', minute: '2-digit'}),
    formatMonth: time => formatTime(time, {month: 'long', year: 'numeric'}),
    formatWeekday: (time, weekday = 'long') => formatTime(time, {weekday}),
  };
}
